import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '../../constants/limits';
import { useLaterList } from '../../hooks/later/useLaterList';
import { useHabitMenu } from '../../hooks/today/useHabitMenu';
import { space } from '../../src/design/metrics';
import { LineField } from '../editor/LineField';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { Header } from '../ui/Header';
import { Row, RowGroup } from '../ui/Rows';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Stands in for the editor while `habit` is active. `name` is the new idea being typed. */
export function OneHabitOnly({ habit, name, onChangeName }) {
  const menu = useHabitMenu(habit);
  const { newestFirst, fieldProps, save, remove } = useLaterList(name, onChangeName);
  return (
    <Screen header={<Header back title="One habit at a time" />}>
      <Text tone="muted">Park the new idea, and it will be here when you’re ready.</Text>
      <View style={styles.group}>
        <LineField
          testID="later-input"
          label="New idea"
          placeholder="What would you like to do next?"
          limit={MAX_LENGTH.name}
          onSubmitEditing={save}
          {...fieldProps}
        />
        <Button testID="save-later" label="Save for later" onPress={save} />
      </View>
      {newestFirst.length > 0 && (
        <RowGroup title="Later">
          {newestFirst.map((later) => (
            <Row key={later.id} testID="later-name" label={later.name}>
              <GlyphButton
                testID="remove-later"
                icon="close"
                tone="muted"
                label={`Remove ${later.name}`}
                onPress={() => remove(later)}
                style={styles.remove}
              />
            </Row>
          ))}
        </RowGroup>
      )}
      <View style={[styles.group, styles.atBottom]}>
        <Text tone="muted" centered>
          {`To start it now, archive or delete “${habit.name}” first.`}
        </Text>
        <View style={styles.endings}>
          <Button
            testID="archive-habit"
            kind="outline"
            label="It stuck — archive"
            onPress={menu.archive}
            style={styles.ending}
          />
          <Button
            testID="set-aside"
            kind="outline"
            label="Set aside"
            onPress={menu.setAside}
            style={styles.ending}
          />
        </View>
        <Button testID="delete-habit" kind="danger" label="Delete habit" onPress={menu.remove} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  // The target keeps its full size without making the row taller.
  remove: { marginVertical: -space.md, marginRight: -space.md },
  atBottom: { marginTop: 'auto' },
  endings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  ending: { flexGrow: 1, maxWidth: '100%' },
});
