import { invitationInput } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { BoundSecret, BoundText } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Notice } from '../../components/Notice';
import { Doorway } from '../../features/auth/Doorway';
import { dropInvitationLink, useInvitationLink } from '../../features/auth/invitationLink';
import { acceptInvitation } from '../../features/auth/session';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/account';

export function InvitationScreen({ navigation }: ScreenProps<'Invitation'>) {
  const linkedCode = useInvitationLink((link) => link.code);
  const signedInName = useAccount((account) => account.profile?.name);
  const { control, submit, thenFocus } = useServerForm(
    invitationInput,
    { code: linkedCode ?? '', password: '' },
    (input) => acceptInvitation(input).then(dropInvitationLink),
  );
  return (
    <Doorway tagline="Set your password">
      {signedInName !== undefined && (
        <Notice tone="amber" text={`Going on signs ${signedInName} out of this device.`} />
      )}
      <BoundText
        control={control}
        name="code"
        label="Invitation code"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        {...thenFocus('password')}
      />
      <BoundSecret
        control={control}
        name="password"
        label="New password"
        hint="12 characters or more."
        autoComplete="new-password"
        onSubmitEditing={submit.run}
      />
      <Submit label="Set password and sign in" action={submit} needsServer={false} />
      <Button
        label="Not now"
        look="link"
        onPress={linkedCode ? dropInvitationLink : () => navigation.goBack()}
      />
    </Doorway>
  );
}
