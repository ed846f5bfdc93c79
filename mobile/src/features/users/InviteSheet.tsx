import { newUserInput, roles, type InvitedUser } from '@haulgate/domain';
import { useState } from 'react';
import { newId } from '../../api/creates';
import { BoundChoices } from '../../components/form/BoundChoices';
import { BoundText, emailKeyboard } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Sheet } from '../../components/Sheet';
import { roleNames } from '../../format/words';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { inviteUser } from './userApi';

export function InviteSheet({ onInvited }: { onInvited: (user: InvitedUser) => void }) {
  const [id] = useState(newId);
  const { form, control, submit, thenFocus } = useServerForm(
    newUserInput,
    { name: '', email: '', role: undefined },
    (user) => inviteUser(id, user).then(onInvited),
  );
  useDiscardGuard(form.formState.isDirty);
  return (
    <Sheet title="Invite a user" footer={<Submit label="Send invitation" action={submit} />}>
      <BoundText
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus
        {...thenFocus('email')}
      />
      <BoundText
        control={control}
        name="email"
        label="Email"
        autoComplete="off"
        {...emailKeyboard}
      />
      <BoundChoices
        control={control}
        name="role"
        label="Role"
        options={roles}
        nameOf={(role) => roleNames[role]}
      />
    </Sheet>
  );
}
