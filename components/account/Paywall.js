import { StyleSheet, View } from 'react-native';
import { usePaywall } from '../../hooks/account/usePaywall';
import { space } from '../../src/design/metrics';
import { coachDescription } from '../../utils/account/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CoachSample } from './CoachSample';
import { PlanPicker } from './PlanPicker';

const FEATURES = [
  ['coach', 'A coach that knows your record', 'Ask at any time. It adapts to how your days go.'],
  ['today', 'An insight after each check-in', 'It spots friction, and when to shrink or expand.'],
  ['settings', 'Your patterns', 'Your best times, and what helps or hurts.'],
  ['calendar', 'A weekly review', 'How the week went, with one clear adjustment.'],
];

export function Paywall({ inTabs = false }) {
  const paywall = usePaywall({ inTabs });
  const { account, recipient, delay, isSold, isBusy, plans, planId, choosePlan } = paywall;
  return (
    <Screen
      testID="paywall"
      inTabs={inTabs}
      header={<Header back={!inTabs} title="Premium" subtitle="Tracking stays free" />}
      footer={<Actions {...paywall} />}
    >
      {delay ? (
        <Notice text={delay} />
      ) : (
        <View style={styles.group}>
          <CoachSample />
          <Text testID="coach-kind" variant="small" tone="muted">
            {coachDescription(recipient)}
          </Text>
        </View>
      )}
      <View style={styles.features}>
        {FEATURES.map(([icon, title, detail]) => (
          <View key={title} style={styles.feature}>
            <Icon name={icon} />
            <View style={styles.fill}>
              <Text variant="section">{title}</Text>
              <Text tone="muted">{detail}</Text>
            </View>
          </View>
        ))}
      </View>
      {isSold && !delay && (
        <View style={styles.group}>
          <PlanPicker plans={plans} chosenId={planId} onChoose={choosePlan} />
          {account && (
            <Text variant="small" tone="muted" centered>
              {`Signed in as ${account.email}`}
            </Text>
          )}
          <Button
            testID="restore-purchase"
            kind="plain"
            label="Restore a purchase"
            disabled={isBusy}
            onPress={paywall.restore}
          />
        </View>
      )}
      {!isSold && !delay && (
        <Notice
          text={`Premium is not sold here. Ask whoever runs this server to grant it to ${account.email}.`}
        />
      )}
    </Screen>
  );
}

function Notice({ text }) {
  return (
    <Card testID="paywall-notice">
      <Text>{text}</Text>
    </Card>
  );
}

/** The price sits by the button, as a small screen may not show the plans until it is scrolled. */
function Actions({
  account,
  delay,
  isSold,
  isBusy,
  plans,
  planId,
  openSignIn,
  subscribe,
  restore,
}) {
  if (!isSold || delay) {
    return (
      <Button testID="check-premium" label="Check again" disabled={isBusy} onPress={restore} />
    );
  }
  const plan = plans.find(({ id }) => id === planId);
  return (
    <>
      {account ? (
        <Button
          testID="subscribe"
          label="Subscribe"
          disabled={isBusy || !plan}
          onPress={subscribe}
        />
      ) : (
        <Button testID="sign-in" label="Sign in to subscribe" onPress={openSignIn} />
      )}
      <Text variant="caption" tone="muted" centered>
        {plan && `${plan.price}. `}No money is charged in this version.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  features: { flexGrow: 1, gap: space.xl },
  feature: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
  group: { gap: space.sm },
});
