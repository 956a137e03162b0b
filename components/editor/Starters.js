import { StyleSheet, View } from 'react-native';
import { STARTER_HABITS } from '../../constants/starterHabits';
import { space } from '../../src/design/metrics';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';

export function Starters({ onChoose }) {
  return (
    <View style={styles.starters}>
      <Text variant="overline" tone="muted" level={2}>
        Or start from one of these
      </Text>
      <ChipGroup>
        {STARTER_HABITS.map((starter) => (
          <Chip key={starter.name} label={starter.name} onPress={() => onChoose(starter)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ starters: { gap: space.sm } });
