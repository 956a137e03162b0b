import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STARTER_HABITS } from '../../constants/starterHabits';
import { useRecords } from '../../context/records';
import { space } from '../../src/design/metrics';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Few enough to leave the first fields in view. */
const AT_FIRST = { later: 5, starters: 3 };

/** One-tap ways to fill a new habit: the Later list first, and then the starter habits. */
export function Starters({ onChoose }) {
  const later = useRecords((records) => records.laterHabits);
  const [showsAll, setShowsAll] = useState(false);
  const shown = (list, count) => (showsAll ? list : list.slice(0, count));
  const more = !showsAll && (
    <Chip testID="more-ideas" label="More ideas…" onPress={() => setShowsAll(true)} />
  );
  return (
    <>
      {later.length > 0 && (
        <Group title="From your Later list">
          {shown(later, AT_FIRST.later).map(({ id, name }) => (
            <Chip key={id} testID="later-row" label={name} onPress={() => onChoose({ name })} />
          ))}
          {more}
        </Group>
      )}
      {(showsAll || later.length === 0) && (
        <Group title="Ideas to start from">
          {shown(STARTER_HABITS, AT_FIRST.starters).map((starter) => (
            <Chip key={starter.name} label={starter.name} onPress={() => onChoose(starter)} />
          ))}
          {more}
        </Group>
      )}
    </>
  );
}

function Group({ title, children }) {
  return (
    <View style={styles.group}>
      <Text variant="overline" tone="muted" level={2}>
        {title}
      </Text>
      <ChipGroup>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
