import { StyleSheet } from 'react-native';
import { useZoneOffer } from '../../hooks/today/useZoneOffer';
import { space } from '../../src/design/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GlyphButton } from '../ui/GlyphButton';
import { Text } from '../ui/Text';

export function ZoneOffer({ habit }) {
  const offer = useZoneOffer(habit);
  if (!offer) return null;
  return (
    <Card testID="zone-offer" style={styles.line}>
      <Text variant="small" style={styles.words}>
        {`Count your days in ${offer.place} time?`}
      </Text>
      <Button testID="switch-zone" kind="plain" label="Switch" onPress={offer.accept} />
      <GlyphButton testID="keep-zone" icon="close" label="Keep my zone" onPress={offer.dismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: 0, gap: 0 },
  words: { flex: 1, paddingVertical: space.sm },
});
