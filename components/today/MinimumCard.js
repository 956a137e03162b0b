import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LONG_MINIMUM = 40;

export const MinimumCard = memo(function MinimumCard({ habit }) {
  const { id: habitId, minimumVersion, fullVersion } = habit;
  return (
    <Card
      testID="minimum-version"
      accessibilityHint="Opens the history of your minimum"
      onPress={() => router.navigate({ pathname: '/history/[habitId]', params: { habitId } })}
      style={styles.card}
    >
      <View style={styles.words}>
        <Text variant="overline" tone="muted">
          Even on a bad day
        </Text>
        <Text variant={minimumVersion.length > LONG_MINIMUM ? 'section' : 'heading'}>
          {minimumVersion}
        </Text>
        {Boolean(fullVersion) && <Text tone="muted">{`Full version: ${fullVersion}`}</Text>}
      </View>
      <Icon name="right" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
