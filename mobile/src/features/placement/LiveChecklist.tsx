import { Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { wordFor } from '../../format/words';
import type { PlacementFormState } from './usePlacementForm';

export const liveRules = ['vendor', 'vehicle', 'driver', 'rate'] as const;

export function LiveChecklist({ blockers }: Pick<PlacementFormState, 'blockers'>) {
  return (
    <Row spread gap="xs" role="list" aria-label="Needed to go live">
      {liveRules.map((rule) => (
        <Row
          key={rule}
          accessible
          role="listitem"
          aria-label={`${wordFor(rule)}: ${blockers[rule] ? 'needed' : 'ready'}`}
        >
          {blockers[rule] ? (
            <Tag label={wordFor(rule)} icon="ellipse-outline" tone="neutral" />
          ) : (
            <Tag label={wordFor(rule)} icon="checkmark-circle" tone="green" />
          )}
        </Row>
      ))}
    </Row>
  );
}
