import { StyleSheet, View } from 'react-native';
import { goBack } from '../../hooks/shell/navigation';
import { column, space } from '../../src/design/metrics';
import { GlyphButton } from './GlyphButton';
import { Text } from './Text';

const LONG_TITLE = 24;

/** A screen's title. `back` adds the way back, `isTight` saves height, and `children` are its actions. */
export function Header({ title, subtitle, back = false, isTight = false, children }) {
  return (
    <View style={[styles.header, isTight && styles.tight]}>
      {back && (
        <GlyphButton icon="left" label="Back" testID="back" onPress={goBack} style={styles.back} />
      )}
      <View style={styles.words}>
        <Text
          variant={title.length > LONG_TITLE ? 'heading' : 'title'}
          level={1}
          numberOfLines={isTight ? 1 : 3}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xl,
    paddingBottom: space.md,
  },
  tight: { paddingTop: space.sm, paddingBottom: space.xs },
  back: { marginLeft: -space.md, marginRight: space.xs },
  words: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -space.sm },
});
