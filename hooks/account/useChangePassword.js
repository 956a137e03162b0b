import { useDialogs } from '../../context/dialogs';
import { useAccountForm } from './useAccountForm';

const CHANGED = {
  title: 'Password changed',
  message: 'You are still signed in here, and signed out everywhere else.',
};

export function useChangePassword(account) {
  const { tell } = useDialogs();
  const { submit, ...form } = useAccountForm({ password: '', newPassword: '' });

  async function send(backend, values) {
    await backend.changePassword(account.id, values);
    tell(CHANGED);
  }

  return { ...form, save: () => submit(send) };
}
