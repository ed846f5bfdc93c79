import { milestones, type Shipment } from '@haulgate/domain';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatMoment } from '../../format/times';
import { wordFor } from '../../format/words';
import { radius, space, themedStyles } from '../../theme';

export function MilestonePanel({ shipment }: { shipment: Shipment }) {
  const styles = useStyles();
  const times = milestones.map((milestone) => shipment[`${milestone}At`]);
  /** Half of the line that leads into milestone `index`. */
  const track = (index: number) => (
    <View
      style={[
        styles.track,
        index > 0 && index < times.length && (times[index] ? styles.done : styles.ahead),
      ]}
    />
  );

  return (
    <Card title="Milestones">
      <View style={styles.steps}>
        {milestones.map((milestone, index) => {
          const at = times[index];
          return (
            <View key={milestone} style={styles.step}>
              <Row aria-hidden gap="none" style={styles.marks}>
                {track(index)}
                <View style={[styles.disc, at !== null && styles.done]}>
                  {at ? (
                    <Icon name="checkmark" size={16} tone="onPrimary" />
                  ) : (
                    <Text kind="tag" tone="neutral">
                      {index + 1}
                    </Text>
                  )}
                </View>
                {track(index + 1)}
              </Row>
              <Text kind="label">{wordFor(milestone)}</Text>
              <Text kind="small">{at ? formatMoment(at) : 'Not yet'}</Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  steps: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.md },
  step: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
  marks: { alignSelf: 'stretch', marginBottom: space.xs },
  track: { flex: 1, height: 2 },
  ahead: { backgroundColor: colors.hairline },
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  done: { borderColor: colors.primary.ink, backgroundColor: colors.primary.ink },
}));
