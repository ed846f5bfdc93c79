import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Segments } from '../../components/Segments';
import { PasswordSheet } from '../../features/auth/PasswordSheet';
import { signOut } from '../../features/auth/session';
import { PushPanel } from '../../features/notifications/PushNotices';
import { PersonCard } from '../../features/users/PersonCard';
import { roleNames, wordFor } from '../../format/words';
import { confirm } from '../../navigation/confirm';
import { openSheet } from '../../navigation/sheets';
import { useMe } from '../../store/account';
import { appearances, chooseAppearance, useAppearance } from '../../store/appearance';

async function askToSignOut(): Promise<void> {
  const body = 'Saved shipments and unsent drafts are removed from this device.';
  if (await confirm({ title: 'Sign out?', body, yes: 'Sign out', no: 'Stay' })) await signOut();
}

export function MyAccountScreen() {
  const me = useMe();
  const appearance = useAppearance((state) => state.choice);
  return (
    <Screen title="Profile">
      <Scroll>
        <PersonCard user={me} />
        <Card>
          <FactGrid
            facts={[
              { label: 'Role', value: roleNames[me.role] },
              { label: 'Organization', value: me.organization.name },
            ]}
          />
        </Card>
        <PushPanel />
        <Card title="Theme">
          <Segments
            label="Theme"
            options={appearances}
            nameOf={wordFor}
            value={appearance}
            onChange={chooseAppearance}
          />
        </Card>
        <Card isTight>
          <ListRow
            icon="lock-closed-outline"
            title="Change password"
            needsServer
            onPress={() => openSheet((close) => <PasswordSheet onDone={close} />)}
          />
        </Card>
        <Button
          label="Sign out"
          icon="log-out-outline"
          look="soft"
          tone="red"
          onPress={askToSignOut}
        />
      </Scroll>
    </Screen>
  );
}
