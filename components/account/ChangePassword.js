import { useRef } from 'react';
import { useChangePassword } from '../../hooks/account/useChangePassword';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { FormActions } from './FormActions';

export function ChangePassword({ account }) {
  const { field, isBusy, generalProblem, save } = useChangePassword(account);
  const newPassword = useRef(null);
  return (
    <Screen header={<Header back title="Password" subtitle={account.email} />}>
      <Field
        testID="current-password-input"
        label="Current password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPassword.current.focus()}
        {...field('password')}
      />
      <Field
        ref={newPassword}
        testID="new-password-input"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={save}
        {...field('newPassword')}
      />
      <FormActions problem={generalProblem}>
        <Button testID="save-password" label="Change password" disabled={isBusy} onPress={save} />
      </FormActions>
    </Screen>
  );
}
