import { useAccountRows } from '../../hooks/account/useAccountRows';
import { deviceZone } from '../../platform/clock';
import { CACHE_DAYS } from '../../utils/account/access';
import { formatDay } from '../../utils/days/format';
import { dayAt } from '../../utils/days/zones';
import { Row, RowGroup, SwitchRow } from '../ui/Rows';

function subscriptionDetail(account, standing) {
  if (standing === 'free') return 'Free. See what premium adds';
  if (standing === 'unconfirmed') {
    return `Free for now: premium could not be confirmed for ${CACHE_DAYS} days`;
  }
  if (!account.expiresAt) return 'Premium, granted by whoever runs the server';
  return `Premium until ${formatDay(dayAt(Date.parse(account.expiresAt), deviceZone()))}`;
}

export function AccountRows() {
  const { account, standing, hasConsent, hasExpired, isDeleting, heldDeletion, ...actions } =
    useAccountRows();
  const isPremium = standing === 'premium';
  return (
    <RowGroup
      title="Account"
      note={isDeleting && 'Coach history will be deleted from the server once it can be reached.'}
    >
      {account ? (
        <Row testID="account" label="Signed in" detail={account.email} />
      ) : (
        <Row
          testID="sign-in"
          label="Sign in"
          detail={hasExpired ? 'Your session has ended' : 'Only the coach needs an account'}
          onPress={actions.openSignIn}
        />
      )}
      {heldDeletion && (
        <Row
          testID="finish-deleting"
          label="Sign in to finish deleting"
          detail={`The server still holds coach history for ${heldDeletion.email}`}
          onPress={actions.openSignIn}
        />
      )}
      <Row
        testID="subscription"
        label="Subscription"
        detail={subscriptionDetail(account, standing)}
        {...(!isPremium && { onPress: actions.openPaywall })}
      />
      {(isPremium || hasConsent) && (
        <SwitchRow
          testID="coach-consent"
          label="Share with the coach"
          detail="Turning this off also cancels anything waiting"
          value={hasConsent}
          onChange={actions.setConsent}
        />
      )}
      {account && <Row testID="sign-out" label="Sign out" onPress={actions.signOut} />}
      {account && (
        <Row
          testID="delete-account"
          tone="danger"
          label="Delete account"
          onPress={actions.deleteAccount}
        />
      )}
    </RowGroup>
  );
}
