import { router } from 'expo-router';
import { useAccount, useBackend } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { useRecords } from '../../context/records';
import { hasConsented } from '../../utils/account/access';
import { deletionNeedingSignIn, nextDeletion } from '../../utils/account/deletions';
import { forgetAccount } from '../../utils/operations/accounts';
import { useRun } from '../shell/useRun';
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

const FORGET_ACCOUNT = {
  title: 'Forget that account?',
  message:
    'If it was deleted, its coach history went with it. If not, the server drops that history by itself within 30 days.',
  action: 'Forget it',
};

export function useAccountRows() {
  const loadBackend = useBackend();
  const { account, standing } = useAccount();
  const { confirm, tell } = useDialogs();
  const run = useRun();
  const consent = useConsent();
  const signingOut = useTask();
  const deleting = useTask();
  const heldDeletion = useRecords(deletionNeedingSignIn);

  const confirmed = (question, action) => async () => (await confirm(question)) && action();

  const signOut = async () => (await loadBackend()).signOut(account.id);

  async function deleteAccount() {
    const backend = await loadBackend();
    await backend.deleteAccount(account.id).catch((error) => {
      if (error.code !== 'unconfirmed') throw error;
      tell({ title: 'No answer yet', message: error.message });
    });
  }

  return {
    account,
    standing,
    hasConsent: hasConsented(account),
    hasExpired: useRecords(({ accounts }) => accounts.some(({ session }) => session === 'expired')),
    isDeletingAccount: deleting.isBusy,
    isDeletingHistory: useRecords((records) => Boolean(nextDeletion(records, account?.id))),
    heldDeletion,
    openSignIn: () => router.navigate('/sign-in'),
    openPassword: () => router.navigate('/password'),
    openPaywall: () => router.navigate('/paywall'),
    setConsent: (isOn) => (isOn ? consent.ask(account.recipient, 'Agree') : consent.withdraw()),
    signOut: confirmed(SIGN_OUT, () => signingOut.perform('Not signed out', signOut)),
    deleteAccount: confirmed(DELETE_ACCOUNT, () => deleting.perform('Not deleted', deleteAccount)),
    forgetHeld: confirmed(FORGET_ACCOUNT, () =>
      run(forgetAccount, { userId: heldDeletion.userId }),
    ),
  };
}
