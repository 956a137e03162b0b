import { useRef } from 'react';
import { useSignIn } from '../../hooks/account/useSignIn';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { FormActions } from './FormActions';

export function SignIn() {
  const { field, isBusy, needsPairingCode, generalProblem, signIn, signUp } = useSignIn();
  const password = useRef(null);
  return (
    <Screen header={<Header back title="Account" />}>
      <Text tone="muted">Only the coach needs an account. Tracking works without one.</Text>
      <Field
        testID="email-input"
        label="Email"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current.focus()}
        {...field('email')}
      />
      <Field
        ref={password}
        testID="password-input"
        label="Password"
        hint="At least 8 characters. If you forget it, whoever runs the server can reset it."
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
        {...field('password')}
      />
      {needsPairingCode && (
        <Field
          testID="pairing-code-input"
          label="Pairing code"
          hint="For a new account. It is shown in the terminal that runs the server."
          {...field('pairingCode')}
        />
      )}
      <FormActions problem={generalProblem}>
        <Button testID="submit-sign-in" label="Sign in" disabled={isBusy} onPress={signIn} />
        <Button
          testID="create-account"
          kind="outline"
          label="Create an account"
          disabled={isBusy}
          onPress={signUp}
        />
      </FormActions>
    </Screen>
  );
}
