import { brief, type LanePlacement } from '@haulgate/domain';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Column } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { formatRate } from '../../format/numbers';
import { dayOnDevice, formatDay } from '../../format/times';
import { dotted } from '../../format/words';
import { radius, scaledLength, space, themedStyles } from '../../theme';
import { availabilityOf } from '../masters/Standing';
import { laneQuery } from './placementApi';

export const RecentOnLane = memo(function RecentOnLane({
  shipmentId,
  onUse,
}: {
  shipmentId: string;
  onUse: (earlier: LanePlacement) => void;
}) {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width - 3 * space.lg;
  const { data, isLoading } = useQuery(laneQuery(shipmentId));
  if (!isLoading && !data?.items.length) return null;

  return (
    <Column gap="sm">
      <Text kind="caption">Recent on this lane</Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {isLoading && <View style={styles.card} />}
        {data?.items.map((earlier) => {
          const availability = availabilityOf(earlier.vehicle);
          return (
            <Tap
              key={earlier.id}
              onPress={() => onUse(earlier)}
              style={[styles.card, { maxWidth }]}
            >
              <Column gap="none" fills>
                <Text kind="strong" numberOfLines={1}>
                  {earlier.vendor.name}
                </Text>
                <Text kind="small">
                  {dotted(formatRate(earlier), formatDay(dayOnDevice(new Date(earlier.liveAt))))}
                </Text>
                <Text kind="small">
                  {`${brief(earlier.vehicle.registrationNo)} · `}
                  <Text kind="label" tone={availability.tone === 'green' ? 'green' : 'text'}>
                    {availability.label}
                  </Text>
                </Text>
              </Column>
              <View style={styles.use}>
                <Text kind="label" tone="onPrimary">
                  Use
                </Text>
              </View>
            </Tap>
          );
        })}
      </ScrollView>
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  strip: { marginHorizontal: -space.lg },
  cards: { gap: space.sm, paddingHorizontal: space.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: scaledLength(272),
    minHeight: 82,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.primary.tint,
  },
  use: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary.ink,
  },
}));
