import { FlatList, StyleSheet } from 'react-native';
import { useVersionHistory } from '../../hooks/history/useVersionHistory';
import { space } from '../../src/design/metrics';
import { endingName } from '../../utils/archive/journey';
import { isSameMinimum } from '../../utils/minimum/sameMinimum';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ChartCard } from './ChartCard';
import { VersionRow } from './VersionRow';

/** Enough to fill a tall phone. The rest are drawn as they come near. */
const FIRST_ROWS = 4;

const idOf = (entry) => entry.version.id;

export function VersionHistory({ habit }) {
  const { today, rows, comparisonOf, chart, zoom, changeMinimum, reuseVersion } =
    useVersionHistory(habit);
  const isActive = habit.status === 'active';

  function renderRow({ item: entry, index }) {
    const canReuse = isActive && !isSameMinimum(entry.version.minimumVersion, habit.minimumVersion);
    return (
      <VersionRow
        entry={entry}
        comparison={comparisonOf(entry)}
        today={today}
        isCurrent={isActive && index === 0}
        onReuse={canReuse ? reuseVersion : undefined}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header
          back
          title="Your minimum"
          subtitle={!isActive && `${endingName(habit)} · ${habit.name}`}
        />
      }
      footer={
        isActive && (
          <Button testID="change-minimum" label="Change my minimum" onPress={changeMinimum} />
        )
      }
    >
      <FlatList
        testID="version-list"
        tabIndex={0}
        data={rows}
        keyExtractor={idOf}
        renderItem={renderRow}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={FIRST_ROWS}
        windowSize={5}
        ListHeaderComponent={<ChartCard chart={chart} zoom={zoom} isActive={isActive} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingHorizontal: space.xl, paddingBottom: space.xl },
});
