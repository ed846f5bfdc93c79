import { brief, roles, type Role, type User } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { Card, Hairline } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Failure } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { roleNames } from '../../format/words';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../navigation/confirm';
import { showInvitation } from './showInvitation';
import { changeUser, inviteAgain } from './userApi';

export function UserControls({ user }: { user: User }) {
  const { id, active } = user;
  const { run, error } = useAction((work: () => Promise<unknown>) => work());
  const handOver =
    user.role === 'dispatcher' || user.role === 'cmu'
      ? ' Its open shipments and concerns go to a colleague.'
      : '';

  async function changeRole(role: Role): Promise<void> {
    const question = {
      title: `Change the role to ${roleNames[role]}?`,
      body: `It applies at once.${handOver}`,
      yes: 'Change role',
    };
    if (role !== user.role && (await confirm({ ...question, tone: 'primary' })))
      await changeUser(id, { role });
  }

  async function toggleActive(): Promise<void> {
    const question = {
      title: `Deactivate ${brief(user.name)}?`,
      body: `The account is signed out at once.${handOver}`,
      yes: 'Deactivate',
    };
    if (!active || (await confirm(question))) await changeUser(id, { active: !active });
  }

  return (
    <>
      <Failure error={error} />
      <Card>
        <Choices
          label="Role"
          options={roles}
          nameOf={(role) => roleNames[role]}
          value={user.role}
          needsServer
          onChange={(role) => run(() => changeRole(role))}
        />
        <Hairline />
        <SwitchRow
          label="Active"
          hint="Only an active user can sign in."
          isChecked={active}
          needsServer
          onPress={() => run(toggleActive)}
        />
      </Card>
      {active && (
        <Card title="Invitation">
          <Text tone="neutral">
            {user.hasJoined
              ? 'A new invitation lets them reset a forgotten password.'
              : 'They have not joined yet. A new invitation replaces the last.'}
          </Text>
          <Button
            label="Issue a new invitation"
            icon="mail-outline"
            look="soft"
            needsServer
            onPress={() => run(() => inviteAgain(id).then(showInvitation))}
          />
        </Card>
      )}
    </>
  );
}
