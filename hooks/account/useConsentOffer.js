import { useAccount } from '../../context/account';
import { awaitsConsent, hasEarlierConsent } from '../../utils/account/access';
import { useConsent } from './useConsent';

/** Tells a subscriber on Today that the coach is waiting for their agreement, until they answer. */
export function useConsentOffer() {
  const { account, standing } = useAccount();
  const { ask, putOff } = useConsent();
  if (standing !== 'premium' || !awaitsConsent(account)) return null;
  return {
    testID: 'consent-offer',
    text: hasEarlierConsent(account)
      ? 'The coach can now use your plan and earlier habits.'
      : 'Insights start once you agree to what the coach is sent.',
    action: {
      testID: 'read-consent',
      label: 'Read',
      onPress: () => ask(account.recipient, 'Agree'),
    },
    dismissal: { testID: 'put-off-consent', label: 'Not now', onPress: putOff },
  };
}
