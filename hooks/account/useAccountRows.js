import { router } from 'expo-router';
import { useAccount, useBackend } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { useRecords } from '../../context/records';
import { hasConsented } from '../../utils/account/access';
import { deletionNeedingSignIn, nextDeletion } from '../../utils/account/deletions';
import { useTask } from '../ui/useTask';
import { useConsent } from './useConsent';

const SIGN_OUT = {
  title: 'Sign out?',
  message: 'Your habits and coach history stay on this device. Premium returns when you sign in.',
  action: 'Sign out',
};

const DELETE_ACCOUNT = {
  title: 'Delete your account?',
  message:
    'Your account, its subscription and its coach history on the server are deleted for good. What is on this device stays.',
  action: 'Delete account',
  destructive: true,
};

export function useAccountRows() {
  const loadBackend = useBackend();
  const { account, standing } = useAccount();
  const { confirm } = useDialogs();
  const consent = useConsent();
  const { perform } = useTask();

  const confirmed = (question, failureTitle, action) => async () => {
    if (!(await confirm(question))) return;
    await perform(failureTitle, async () => (await loadBackend())[action](account.id));
  };

  return {
    account,
    standing,
    hasConsent: hasConsented(account),
    hasExpired: useRecords(({ accounts }) => accounts.some(({ session }) => session === 'expired')),
    isDeleting: useRecords((records) => Boolean(nextDeletion(records, account?.id))),
    heldDeletion: useRecords(deletionNeedingSignIn),
    openSignIn: () => router.navigate('/sign-in'),
    openPaywall: () => router.navigate('/paywall'),
    setConsent: (isOn) => (isOn ? consent.ask(account.recipient, 'Agree') : consent.withdraw()),
    signOut: confirmed(SIGN_OUT, 'Not signed out', 'signOut'),
    deleteAccount: confirmed(DELETE_ACCOUNT, 'Not deleted', 'deleteAccount'),
  };
}
