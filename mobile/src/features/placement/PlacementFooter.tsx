import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatRate } from '../../format/numbers';
import { counted, dotted, wordFor } from '../../format/words';
import { liveRules, type PlacementFormState } from './usePlacementForm';

const looks = {
  needed: { icon: 'ellipse-outline', tone: 'neutral' },
  ready: { icon: 'checkmark-circle', tone: 'green' },
} as const;

/** The live rules as a checklist, over the button. On a small screen the rate is otherwise out of sight. */
export function PlacementFooter({ form, ...button }: ButtonProps & { form: PlacementFormState }) {
  const { blockers, reading, warnings } = form;
  const summary = dotted(
    reading.rate && `At ${formatRate(reading.rate)}`,
    warnings.length > 0 && counted(warnings.length, 'warning'),
  );
  return (
    <>
      <Row spread gap="xs" role="list" aria-label="Needed to go live">
        {liveRules.map((rule) => {
          const state = blockers[rule] ? 'needed' : 'ready';
          return (
            <Row key={rule} accessible role="listitem" aria-label={`${wordFor(rule)}: ${state}`}>
              <Tag label={wordFor(rule)} {...looks[state]} />
            </Row>
          );
        })}
      </Row>
      {summary !== '' && (
        <Text kind="label" tone={warnings.length > 0 ? 'amber' : 'neutral'} style={styles.summary}>
          {summary}
        </Text>
      )}
      <Button needsServer {...button} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { textAlign: 'center' } });
