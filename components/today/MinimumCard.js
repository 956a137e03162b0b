import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LONG_MINIMUM = 40;

export const MinimumCard = memo(function MinimumCard({ habit, plan, layout }) {
  const { id: habitId, minimumVersion, fullVersion } = habit;
  const { hasShortText, hidesCaptions } = layout;
  const shortLines = hidesCaptions ? 1 : 2;
  const lines = hasShortText ? shortLines : undefined;
  return (
    <Card
      testID="minimum-version"
      accessibilityHint="Opens the history of your minimum"
      onPress={() => router.navigate({ pathname: '/history/[habitId]', params: { habitId } })}
      style={[styles.card, hasShortText && styles.tight]}
    >
      <View style={styles.words}>
        {!hidesCaptions && (
          <Text variant="overline" tone="muted">
            Even on a bad day
          </Text>
        )}
        <Text
          variant={minimumVersion.length > LONG_MINIMUM ? 'section' : 'heading'}
          numberOfLines={lines}
        >
          {minimumVersion}
        </Text>
        {Boolean(plan) && (
          <Text
            testID="habit-plan"
            variant={hidesCaptions ? 'caption' : 'body'}
            tone="muted"
            numberOfLines={lines}
          >
            {plan}
          </Text>
        )}
        {Boolean(fullVersion) && !hasShortText && (
          <Text tone="muted">{`Full version: ${fullVersion}`}</Text>
        )}
      </View>
      <Icon name="right" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tight: { paddingVertical: space.sm },
  words: { flex: 1, gap: space.xs },
});
