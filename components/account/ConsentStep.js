import { StyleSheet, View } from 'react-native';
import { useAccess } from '../../context/account';
import { useConsent } from '../../hooks/account/useConsent';
import { space } from '../../src/design/metrics';
import { consentStatement } from '../../utils/account/wording';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** For a premium user who has not agreed, or who agreed to another recipient or statement. */
export function ConsentStep() {
  const { recipient, hasEarlierConsent } = useAccess();
  const { agree } = useConsent();
  return (
    <View testID="consent-step" style={styles.step}>
      <Text variant="section" level={2}>
        What the coach is sent
      </Text>
      {hasEarlierConsent && (
        <Text>
          The coach can now use your plan and your earlier habits. Neither is sent until you agree.
        </Text>
      )}
      <Text variant="small" tone="muted">
        {consentStatement(recipient)}
      </Text>
      <Button testID="agree" label="Agree" onPress={() => agree(recipient)} />
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: space.md } });
