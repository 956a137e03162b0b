import { router } from 'expo-router';
import { useAccount } from '../../context/account';
import { usePremiumCheck } from '../../hooks/account/usePremiumCheck';
import { delayedPremiumNotice } from '../../utils/account/wording';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The way back to premium, under the `reason` for needing it. Nobody who has paid is asked to again. */
export function Renewal({ reason }) {
  const { account, standing } = useAccount();
  const { isChecking, check } = usePremiumCheck();
  const delay = delayedPremiumNotice(account, standing);
  return (
    <>
      <Text variant="small" tone="muted" centered>
        {delay ?? reason}
      </Text>
      {delay ? (
        <Button testID="check-premium" label="Check again" disabled={isChecking} onPress={check} />
      ) : (
        <Button
          testID="renew"
          label={account ? 'Renew premium' : 'Sign in to continue'}
          onPress={() => router.navigate(account ? '/paywall' : '/sign-in')}
        />
      )}
    </>
  );
}
