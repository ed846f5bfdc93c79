import { useQuery } from '@tanstack/react-query';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { PersonCard } from '../../features/users/PersonCard';
import { userQuery } from '../../features/users/userApi';
import { UserControls } from '../../features/users/UserControls';
import type { ScreenProps } from '../../navigation/routes';

export function UserScreen({ route }: ScreenProps<'User'>) {
  const query = useQuery(userQuery(route.params.id));
  if (!query.data) return <LoadingScreen title="User" query={query} />;
  return (
    <Screen title="User" loadedAt={query.dataUpdatedAt}>
      <Scroll>
        <PersonCard user={query.data} />
        <UserControls user={query.data} />
      </Scroll>
    </Screen>
  );
}
