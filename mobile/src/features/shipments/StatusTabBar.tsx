import { isOneOf, openStatuses } from '@haulgate/domain';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { CountedIcon, formatCount } from '../../components/CountedIcon';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { radius, scaledLength, size, space, themedStyles } from '../../theme';
import { useListFilter } from './listFilter';
import { countsQuery } from './shipmentApi';
import { statusTabs, tabNames } from './statusTabs';

export function StatusTabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }) {
  const styles = useStyles();
  const { chips, spansTabs, returnToTabs } = useListFilter();
  const counts = useQuery(countsQuery(chips.mine)).data;
  if (useKeyboardOpen() && !isRail) return null;

  const tabs = tabNames.map((name, index) => {
    const { icon, statuses } = statusTabs[name];
    const isActive = index === state.index && !spansTabs;
    const tone = isActive ? 'primary' : 'neutral';
    const count = statuses.reduce(
      (sum, status) => sum + (counts && isOneOf(openStatuses, status) ? counts[status] : 0),
      0,
    );
    return (
      <Tap
        key={name}
        role="tab"
        aria-selected={isActive}
        aria-label={count > 0 ? `${name}, ${formatCount(count)}` : name}
        onPress={() => {
          returnToTabs();
          navigation.navigate(name);
        }}
        style={isRail ? [styles.railTab, isActive && styles.railTabActive] : styles.tab}
      >
        <CountedIcon
          icon={isActive ? icon : `${icon}-outline`}
          iconTone={tone}
          count={count}
          countTone={tone}
        />
        <Text kind={isRail ? 'strong' : 'tiny'} tone={tone}>
          {name}
        </Text>
      </Tap>
    );
  });

  return (
    <View
      role="navigation"
      style={[isRail ? styles.rail : styles.bar, { paddingBottom: insets.bottom }]}
    >
      <ScrollView
        role="tablist"
        horizontal={!isRail}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={isRail ? styles.railTabs : styles.tabs}
      >
        {tabs}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: size.header,
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: scaledLength(2.5),
  },
  rail: { borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  railTabs: { gap: space.xs, padding: space.md },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xl,
    padding: space.lg,
    borderRadius: radius.input,
  },
  railTabActive: { backgroundColor: colors.primary.tint },
}));
