import { useAccount } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { consentStatement } from '../../utils/account/wording';
import { giveConsent, putOffConsent, withdrawConsent } from '../../utils/operations/accounts';
import { useRun } from '../shell/useRun';

/** The signed-in user's agreement to what the coach is sent. */
export function useConsent() {
  const run = useRun();
  const { confirm } = useDialogs();
  const { account } = useAccount();

  const agree = (recipient) => run(giveConsent, { userId: account.id, recipient });

  return {
    agree,

    /** Shows the statement, and resolves to whether the agreement was given and stored. */
    async ask(recipient, action) {
      const message = consentStatement(recipient);
      const isAgreed = await confirm({ title: 'What the coach is sent', message, action });
      return isAgreed && Boolean(await agree(recipient));
    },

    putOff: () => run(putOffConsent, { userId: account.id }),
    withdraw: () => run(withdrawConsent, { userId: account.id }),
  };
}
