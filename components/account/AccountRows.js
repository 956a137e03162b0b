import { useAccountRows } from '../../hooks/account/useAccountRows';
import { deviceZone } from '../../platform/clock';
import { delayedPremiumNotice, heldHistorySentence } from '../../utils/account/wording';
import { formatDay } from '../../utils/days/format';
import { dayAt } from '../../utils/days/zones';
import { Row, RowGroup, SwitchRow } from '../ui/Rows';

function subscriptionDetail(account, standing) {
  if (standing === 'free') return 'Free. See what premium adds';
  if (standing !== 'premium') return delayedPremiumNotice(account, standing);
  if (!account.expiresAt) return 'Premium, granted by whoever runs the server';
  return `Premium until ${formatDay(dayAt(Date.parse(account.expiresAt), deviceZone()))}`;
}

export function AccountRows() {
  const {
    account,
    standing,
    hasConsent,
    hasExpired,
    isDeletingHistory,
    isDeletingAccount,
    heldDeletion,
    ...actions
  } = useAccountRows();
  const isPremium = standing === 'premium';
  return (
    <RowGroup
      title="Account"
      note={
        isDeletingHistory && 'Coach history will be deleted from the server once it can be reached.'
      }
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
          detail={heldHistorySentence(heldDeletion)}
          onPress={actions.openSignIn}
        />
      )}
      {heldDeletion && (
        <Row
          testID="forget-account"
          label="Forget that account"
          detail="If it has been deleted, or you can’t sign in to it"
          onPress={actions.forgetHeld}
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
          detail={
            hasConsent
              ? 'Turning this off also cancels anything waiting'
              : 'Chat, insights and reviews need this'
          }
          value={hasConsent}
          onChange={actions.setConsent}
        />
      )}
      {account && (
        <Row testID="change-password" label="Change password" onPress={actions.openPassword} />
      )}
      {account && <Row testID="sign-out" label="Sign out" onPress={actions.signOut} />}
      {account && (
        <Row
          testID="delete-account"
          tone="danger"
          label={isDeletingAccount ? 'Deleting your account…' : 'Delete account'}
          detail={
            (isDeletingAccount || account.mayBeDeleted) && 'Waiting for the server to confirm'
          }
          aria-live="polite"
          {...(!isDeletingAccount && { onPress: actions.deleteAccount })}
        />
      )}
    </RowGroup>
  );
}
