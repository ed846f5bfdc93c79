import { hasDuty, type Profile } from '@haulgate/domain';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useInvitationLink } from '../features/auth/invitationLink';
import { stayLive } from '../features/live/stayLive';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { InboxScreen } from '../screens/account/InboxScreen';
import { MenuScreen } from '../screens/account/MenuScreen';
import { MyAccountScreen } from '../screens/account/MyAccountScreen';
import { AuditScreen } from '../screens/audit/AuditScreen';
import { InvitationScreen } from '../screens/auth/InvitationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { MasterScreen } from '../screens/masters/MasterScreen';
import { MastersScreen } from '../screens/masters/MastersScreen';
import { ConcernScreen } from '../screens/shipments/ConcernScreen';
import { EditRequestScreen } from '../screens/shipments/EditRequestScreen';
import { HomeScreen } from '../screens/shipments/HomeScreen';
import { NewRequestScreen } from '../screens/shipments/NewRequestScreen';
import { PlacementScreen } from '../screens/shipments/PlacementScreen';
import { ShipmentScreen } from '../screens/shipments/ShipmentScreen';
import { SnapshotScreen } from '../screens/shipments/SnapshotScreen';
import { UserScreen } from '../screens/users/UserScreen';
import { UsersScreen } from '../screens/users/UsersScreen';
import { services } from '../services/appServices';
import { ProfileContext, useAccount } from '../store/account';
import { motionMs, useColors } from '../theme';
import { links } from './links';
import { navigation, open, type Routes } from './routes';
import { SheetRoute } from './sheets';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

// iOS lets only this kind of push be given a duration.
const slideFromRight = Platform.OS === 'ios' ? 'simple_push' : 'ios_from_right';

// Contained, so that on iOS a toast still shows above it. The sheet draws its own rise.
const asSheet = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  gestureEnabled: false,
} as const;

/** An alert can open a shipment over a sheet, which iOS would otherwise present as a system modal. */
function presentationOf(key: string, routes: readonly { key: string; name: string }[] = []) {
  const firstSheet = routes.findIndex(({ name }) => name === 'Sheet');
  const isBelow = routes.slice(0, firstSheet).some((route) => route.key === key);
  return firstSheet === -1 || isBelow ? 'card' : 'containedModal';
}

function Stack({
  children,
  ...container
}: {
  children: ReactNode;
  linking?: typeof links;
  onReady?: () => void;
}) {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const animation = useReducedMotion() ? 'none' : slideFromRight;
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      {...container}
    >
      <Navigator
        screenOptions={({ route, navigation: stack }) => ({
          headerShown: false,
          animation,
          animationDuration: motionMs,
          presentation: presentationOf(route.key, stack.getState()?.routes),
        })}
      >
        {children}
      </Navigator>
    </NavigationContainer>
  );
}

const openAlert = (id: string | null) => (id ? open('Shipment', { id }) : open('Notifications'));

function SignedIn({ me }: { me: Profile }) {
  const [isReady, setReady] = useState(false);
  useEffect(() => stayLive(), []);
  useEffect(() => (isReady ? services().push.onOpen(openAlert) : undefined), [isReady]);

  return (
    <ProfileContext value={me}>
      <Stack linking={links} onReady={() => setReady(true)}>
        <Screen name="Home" component={HomeScreen} />
        <Screen name="Shipment" component={ShipmentScreen} />
        <Screen name="Snapshot" component={SnapshotScreen} />
        <Screen name="Concern" component={ConcernScreen} />
        <Screen name="EditRequest" component={EditRequestScreen} />
        <Screen name="Notifications" component={InboxScreen} />
        <Screen name="Menu" component={MenuScreen} />
        <Screen name="Profile" component={MyAccountScreen} />
        <Screen name="Sheet" component={SheetRoute} options={asSheet} />
        {hasDuty(me, 'createRequests') && <Screen name="NewRequest" component={NewRequestScreen} />}
        {hasDuty(me, 'readAudit') && <Screen name="Audit" component={AuditScreen} />}
        {hasDuty(me, 'manageMasters') && (
          <>
            <Screen name="Placement" component={PlacementScreen} />
            <Screen name="Masters" component={MastersScreen} />
            <Screen name="Master" component={MasterScreen} />
          </>
        )}
        {hasDuty(me, 'manageUsers') && (
          <>
            <Screen name="Users" component={UsersScreen} />
            <Screen name="User" component={UserScreen} />
          </>
        )}
      </Stack>
    </ProfileContext>
  );
}

/** The signed-out stack reads no links, so that one to a shipment is still there after sign-in. */
export function Navigation() {
  const me = useAccount((account) => account.profile);
  const linkedCode = useInvitationLink((link) => link.code);
  if (me && !linkedCode) return <SignedIn key={me.id} me={me} />;
  return (
    <Stack key={linkedCode}>
      {!linkedCode && <Screen name="SignIn" component={SignInScreen} />}
      <Screen name="Invitation" component={InvitationScreen} />
    </Stack>
  );
}
