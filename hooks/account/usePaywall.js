import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { billingFor } from '../../billing/localBilling';
import { useAccount, useBackend } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { delayedPremiumNotice } from '../../utils/account/wording';
import { goBack } from '../shell/navigation';
import { useTask } from '../ui/useTask';
import { useConsent } from './useConsent';
import { usePremiumCheck } from './usePremiumCheck';
import { useService } from './useService';

const POSTED_LATER = {
  title: 'Your subscription is saved',
  message: 'Premium starts as soon as the server can be reached. There is nothing more to do.',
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
  const { isChecking, check } = usePremiumCheck();
  const offer = usePlans();
  const service = useService();

  const isDone = useIsFocused() && !inTabs && standing === 'premium';
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  async function subscribe() {
    const { checkEntitlement, purchase } = await loadBackend();
    const recipient = account.recipient ?? (await checkEntitlement(account.id)).recipient;
    if (!(await consent.ask(recipient, 'Agree and subscribe'))) return;
    await purchase(account.id, offer.planId);
    const outcome = await checkEntitlement(account.id).catch((error) => {
      if (error.code !== 'signed_out') return null;
      throw new Error('Your subscription is saved. Sign in again to start it.');
    });
    if (!outcome) tell(POSTED_LATER);
    else if (outcome.refusal) throw new Error(outcome.refusal);
  }

  return {
    ...offer,
    account,
    recipient: account?.recipient ?? service.recipient,
    // Every purchase waits for a moment, which is not worth a notice.
    delay: isBusy ? null : delayedPremiumNotice(account, standing),
    isSold: account?.sellsPremium !== false,
    isBusy: isBusy || isChecking,
    openSignIn,
    subscribe: () => perform('Premium has not started', subscribe),
    restore: account ? check : openSignIn,
  };
}
