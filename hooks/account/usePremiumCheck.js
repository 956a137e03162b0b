import { billingFor } from '../../billing/localBilling';
import { useAccount, useBackend } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { useTask } from '../ui/useTask';

const NOTHING_FOUND = {
  title: 'No premium found',
  message: 'This account has no subscription running.',
};

/** `check()` restores any purchase and asks the backend again, and says so if that finds nothing. */
export function usePremiumCheck() {
  const loadBackend = useBackend();
  const { account } = useAccount();
  const { tell } = useDialogs();
  const { isBusy, perform } = useTask();

  async function check() {
    const { checkEntitlement } = await loadBackend();
    await billingFor(account.id).restore();
    const { entitlement, refusal } = await checkEntitlement(account.id);
    if (refusal) throw new Error(refusal);
    if (entitlement === 'free') tell(NOTHING_FOUND);
  }

  return { isChecking: isBusy, check: () => perform('Premium is not confirmed', check) };
}
