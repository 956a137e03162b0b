import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/appearance';
import { column, space } from '../../src/design/metrics';

/**
 * A page that keeps clear of the system bars and the keyboard, with a fixed `header` and `footer`.
 * `headerScrolls` is for a header that large text could make too tall to stay.
 * `scroll={false}` is for a list, which pads itself. `inTabs` leaves the bottom to the tab bar.
 */
export function Page({
  header,
  footer,
  headerScrolls = false,
  scroll = true,
  inTabs = false,
  children,
  ...props
}) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: inTabs ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.page} {...props}>
      <View style={[styles.fill, clearance]}>
        {!headerScrolls && header}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            {headerScrolls && header}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.column]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={!inTabs && styles.rule}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column,
  content: { ...column, flexGrow: 1, gap: space.xl, padding: space.xl, paddingTop: space.xs },
  rule: { borderTopWidth: 1, borderTopColor: colors.line },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.md },
}));
