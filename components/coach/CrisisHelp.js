import { StyleSheet } from 'react-native';
import { HELPLINES, PLAIN_CRISIS_REPLY } from '../../constants/safety';
import { secureAddress, useOpenLink } from '../../hooks/coach/useOpenLink';
import { useSoundsLikeCrisis } from '../../hooks/coach/useSoundsLikeCrisis';
import { space } from '../../src/design/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function HelplineButton() {
  const openLink = useOpenLink();
  return (
    <Button
      label="Find a helpline"
      onPress={() => openLink(secureAddress(`https://${HELPLINES}`))}
    />
  );
}

/** Where to find a person, if a note or message that the coach has not answered sounds like a crisis. */
export function CrisisHelp({ text }) {
  if (!useSoundsLikeCrisis(text)) return null;
  return (
    <Card testID="crisis-help" role="alert" style={styles.card}>
      <Text>{PLAIN_CRISIS_REPLY}</Text>
      <HelplineButton />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
