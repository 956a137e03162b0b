import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { billingFor } from '../../billing/localBilling';
import { useAccount, useBackend } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { goBack } from '../shell/navigation';
import { useTask } from '../ui/useTask';
import { useConsent } from './useConsent';

const POSTED_LATER = {
  title: 'Your subscription is saved',
  message: 'Premium starts as soon as the server can be reached. There is nothing more to do.',
};

const NOTHING_FOUND = {
  title: 'No premium found',
  message: 'This account has no subscription running.',
};

const openSignIn = () => router.navigate('/sign-in');

function usePlans() {
  const [plans, setPlans] = useState([]);
  const [chosenId, choosePlan] = useState(null);
  useEffect(() => {
    billingFor().getPlans().then(setPlans);
  }, []);
  return { plans, planId: chosenId ?? plans[0]?.id, choosePlan };
}

/** On its own route the Paywall goes back once the user has premium. A tab replaces it itself. */
export function usePaywall({ inTabs }) {
  const loadBackend = useBackend();
  const { account, standing } = useAccount();
  const { tell } = useDialogs();
  const consent = useConsent();
  const { isBusy, perform } = useTask();
  const offer = usePlans();

  const isDone = useIsFocused() && !inTabs && standing === 'premium';
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  async function subscribe() {
    const { checkEntitlement } = await loadBackend();
    const recipient = account.recipient ?? (await checkEntitlement(account.id)).recipient;
    if (!(await consent.ask(recipient, 'Agree and subscribe'))) return;
    await billingFor(account.id).purchase(offer.planId);
    const outcome = await checkEntitlement(account.id).catch((error) => {
      if (error.code !== 'signed_out') return null;
      throw new Error('Your subscription is saved. Sign in again to start it.');
    });
    if (!outcome) tell(POSTED_LATER);
    else if (outcome.refusal) throw new Error(outcome.refusal);
  }

  async function restore() {
    const { checkEntitlement } = await loadBackend();
    await billingFor(account.id).restore();
    const { entitlement, refusal } = await checkEntitlement(account.id);
    if (refusal) throw new Error(refusal);
    if (entitlement === 'free') tell(NOTHING_FOUND);
  }

  return {
    ...offer,
    account,
    standing,
    isSold: account?.sellsPremium !== false,
    isBusy,
    openSignIn,
    subscribe: () => perform('Premium has not started', subscribe),
    restore: account ? () => perform('Not restored', restore) : openSignIn,
  };
}
