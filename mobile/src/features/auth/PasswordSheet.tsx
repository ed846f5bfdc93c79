import { passwordChangeInput } from '@haulgate/domain';
import { api } from '../../api/client';
import { BoundSecret } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Sheet } from '../../components/Sheet';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { showToast } from '../../store/toast';

export function PasswordSheet({ onDone }: { onDone: () => void }) {
  const { form, control, submit } = useServerForm(
    passwordChangeInput,
    { currentPassword: '', newPassword: '' },
    async (change) => {
      await api.post('/me/password', change);
      showToast('Password changed');
      onDone();
    },
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <Sheet title="Change password" footer={<Submit label="Save password" action={submit} />}>
      <BoundSecret
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <BoundSecret
        control={control}
        name="newPassword"
        label="New password"
        hint="12 characters or more. Your other devices will be signed out."
        autoComplete="new-password"
        onSubmitEditing={submit.run}
      />
    </Sheet>
  );
}
