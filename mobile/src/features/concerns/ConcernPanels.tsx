import type { Concern, ConcernState } from '@haulgate/domain';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatMoment } from '../../format/times';
import { wordFor } from '../../format/words';
import { open } from '../../navigation/routes';
import { eventLooks } from '../history/eventLooks';

export function ConcernStateTag({ state }: { state: ConcernState }) {
  return (
    <Tag
      {...eventLooks[state === 'open' ? 'concern_raised' : (`concern_${state}` as const)]}
      label={wordFor(state)}
    />
  );
}

/** Kept above the fold, since these are what stop a shipment from closing. */
export function UnresolvedConcerns({ concerns }: { concerns: Concern[] }) {
  return concerns
    .filter(({ state }) => state !== 'resolved')
    .map(({ id, category, state, description }) => (
      <Card key={id} isTight>
        <ListRow
          icon="alert-circle-outline"
          tone="red"
          title={wordFor(category)}
          tags={<ConcernStateTag state={state} />}
          detail={description}
          onPress={() => open('Concern', { id })}
        />
      </Card>
    ));
}

export function ConcernPanel({ concern }: { concern: Concern }) {
  const { resolvedAt, resolutionNote } = concern;
  return (
    <Card title="Concern">
      <Text selectable>{concern.description}</Text>
      <FactGrid
        facts={[
          { label: 'Severity', value: wordFor(concern.severity) },
          { label: 'Assignee', value: concern.assigneeName ?? 'Nobody yet' },
          { label: 'Raised by', value: concern.raisedByName },
          { label: 'Raised', value: formatMoment(concern.raisedAt) },
          resolvedAt !== null && { label: 'Resolved', value: formatMoment(resolvedAt) },
          resolutionNote !== null && { label: 'Resolution', value: resolutionNote },
        ]}
      />
    </Card>
  );
}
