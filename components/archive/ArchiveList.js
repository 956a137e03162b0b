import { FlatList, StyleSheet } from 'react-native';
import { useArchiveList } from '../../hooks/archive/useArchiveList';
import { space } from '../../src/design/metrics';
import { Header } from '../ui/Header';
import { Prompt } from '../ui/Prompt';
import { Screen } from '../ui/Screen';
import { ArchiveRow } from './ArchiveRow';

/** Enough to fill a tall phone. The rest are drawn as they come near. */
const FIRST_ROWS = 8;

export function ArchiveList() {
  const { archived, open, remove } = useArchiveList();
  return (
    <Screen inTabs scroll={false} header={<Header title="Archive" />}>
      <FlatList
        testID="archive-list"
        tabIndex={0}
        data={archived}
        renderItem={({ item }) => <ArchiveRow habit={item} onOpen={open} onRemove={remove} />}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={FIRST_ROWS}
        ListEmptyComponent={
          <Prompt
            title="Past habits go here"
            message="When yours feels like second nature, choose “It stuck — archive” from Today’s menu. If it isn’t the right time, choose “Set aside”."
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.xl, paddingTop: space.xs },
});
