import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSignIn } from '../../hooks/account/useSignIn';
import { space } from '../../src/design/metrics';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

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
        {...VERBATIM}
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
        {...VERBATIM}
        {...field('password')}
      />
      {needsPairingCode && (
        <Field
          testID="pairing-code-input"
          label="Pairing code"
          hint="For a new account. It is shown in the terminal that runs the server."
          {...VERBATIM}
          {...field('pairingCode')}
        />
      )}
      <View style={styles.actions}>
        {Boolean(generalProblem) && (
          <Text variant="label" role="alert">
            {generalProblem}
          </Text>
        )}
        <Button testID="submit-sign-in" label="Sign in" disabled={isBusy} onPress={signIn} />
        <Button
          testID="create-account"
          kind="outline"
          label="Create an account"
          disabled={isBusy}
          onPress={signUp}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
