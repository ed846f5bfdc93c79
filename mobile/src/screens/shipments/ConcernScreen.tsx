import { useQuery } from '@tanstack/react-query';
import { Row } from '../../components/Layout';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { CommentThread } from '../../features/concerns/CommentThread';
import { concernQuery } from '../../features/concerns/concernApi';
import { ConcernPanel, ConcernStateTag } from '../../features/concerns/ConcernPanels';
import { ConcernSteps, stepsOpenTo } from '../../features/concerns/ConcernSteps';
import { wordFor } from '../../format/words';
import type { ScreenProps } from '../../navigation/routes';
import { useMe } from '../../store/account';

export function ConcernScreen({ route }: ScreenProps<'Concern'>) {
  const me = useMe();
  const query = useQuery(concernQuery(route.params.id));
  const concern = query.data;
  if (!concern) return <LoadingScreen title="Concern" query={query} />;
  const steps = stepsOpenTo(me, concern);

  return (
    <Screen
      title={concern.shipment.reference}
      footer={steps.length > 0 && <ConcernSteps concern={concern} steps={steps} />}
      loadedAt={query.dataUpdatedAt}
    >
      <Scroll>
        <Row spread>
          <Text kind="title">{wordFor(concern.category)}</Text>
          <ConcernStateTag state={concern.state} />
        </Row>
        <ConcernPanel concern={concern} />
        <CommentThread concern={concern} />
      </Scroll>
    </Screen>
  );
}
