import { signInInput } from '@haulgate/domain';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BoundSecret, BoundText, emailKeyboard } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Doorway } from '../../features/auth/Doorway';
import { signIn } from '../../features/auth/session';
import { open } from '../../navigation/routes';
import { useAccount } from '../../store/account';

export function SignInScreen() {
  const farewell = useAccount((account) => account.farewell);
  const { control, submit, thenFocus } = useServerForm(
    signInInput,
    { email: '', password: '' },
    signIn,
  );
  return (
    <Doorway tagline="From request to dispatch">
      {farewell !== null && !submit.error && <Notice tone="red" text={farewell} />}
      <BoundText
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        autoComplete="username"
        {...emailKeyboard}
        {...thenFocus('password')}
      />
      <BoundSecret
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submit.run}
      />
      <Submit label="Sign in" action={submit} needsServer={false} />
      <Column gap="xs">
        <Button label="I have an invitation code" look="link" onPress={() => open('Invitation')} />
        <Text kind="small" style={styles.footnote}>
          Accounts are issued by your organization. If you forgot your password, ask your
          administrator for a new invitation.
        </Text>
      </Column>
    </Doorway>
  );
}

const styles = StyleSheet.create({ footnote: { textAlign: 'center' } });
