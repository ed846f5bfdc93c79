import { hasDuty } from '@haulgate/domain';
import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Bell } from '../../features/notifications/Bell';
import { PushBanner } from '../../features/notifications/PushNotices';
import { ListControls } from '../../features/shipments/ListControls';
import {
  ListFilterContext,
  useListFilter,
  useListFilterState,
} from '../../features/shipments/listFilter';
import { shipmentsQuery } from '../../features/shipments/shipmentApi';
import { ShipmentList } from '../../features/shipments/ShipmentList';
import { StatusTabBar } from '../../features/shipments/StatusTabBar';
import { tabNames, type TabName } from '../../features/shipments/statusTabs';
import { open } from '../../navigation/routes';
import { useMe } from '../../store/account';
import { useIsOffline } from '../../store/connection';
import { railFrom } from '../../theme';

type TabRoutes = Record<TabName, undefined>;

const Tabs = createBottomTabNavigator<TabRoutes>();

function StatusTab({ route, navigation }: BottomTabScreenProps<TabRoutes>) {
  const me = useMe();
  const { filterFor, returnToTabs } = useListFilter();
  // A hidden tab would render, and reload, at every keystroke and live update.
  const isShown = useNavigationState((tabs) => tabs.routes[tabs.index]?.key === route.key);
  if (!isShown) return null;

  // The new request will be waiting under Requested when its form closes.
  function startRequest(): void {
    returnToTabs();
    navigation.navigate('Requested');
    open('NewRequest');
  }

  return (
    <>
      <ShipmentList tab={route.name} filter={filterFor(route.name)} />
      {hasDuty(me, 'createRequests') && (
        <FloatingButton label="New request" onPress={startRequest} />
      )}
    </>
  );
}

export function HomeScreen() {
  const me = useMe();
  const filter = useListFilterState();
  const [tab, setTab] = useState<TabName>('Requested');
  const loadedAt = useInfiniteQuery({
    ...shipmentsQuery(filter.filterFor(tab)),
    enabled: false,
    subscribed: useIsOffline(),
  }).dataUpdatedAt;
  const isRail = useWindowDimensions().width >= railFrom;
  const menu = (
    <Tap aria-label="Menu" onPress={() => open('Menu')} style={styles.avatar}>
      <Avatar name={me.name} />
    </Tap>
  );

  return (
    <Screen title="Shipments" start={menu} end={<Bell />} loadedAt={loadedAt}>
      <PushBanner />
      <ListFilterContext value={filter}>
        {!isRail && <ListControls />}
        <Tabs.Navigator
          tabBar={(props) => <StatusTabBar {...props} isRail={isRail} />}
          screenOptions={{
            header: () => <ListControls />,
            headerShown: isRail,
            tabBarPosition: isRail ? 'left' : 'bottom',
          }}
          screenListeners={({ route }) => ({ focus: () => setTab(route.name) })}
        >
          {tabNames.map((name) => (
            <Tabs.Screen key={name} name={name} component={StatusTab} />
          ))}
        </Tabs.Navigator>
      </ListFilterContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center' } });
