import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/appearance';
import { column, radius, space } from '../../src/design/metrics';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Text } from './Text';

/** A question with `options` of `{ id, label, kind }`. Show one through `useDialogs`. */
export function Dialog({ serial, title, message, options, dismissal = 'Cancel', onAnswer }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = () => onAnswer(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={dismiss}
    >
      {/* Each question has controls of its own, so a double tap cannot answer the next one. */}
      <View
        key={serial}
        style={[StyleSheet.absoluteFill, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Backdrop onPress={dismiss} />
        <View pointerEvents="box-none" style={styles.place}>
          <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
            <View style={styles.words}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {Boolean(message) && <Text tone="muted">{message}</Text>}
            </View>
            {options.map(({ id, label, kind = 'outline' }) => (
              <Button key={id} testID={id} label={label} kind={kind} onPress={() => onAnswer(id)} />
            ))}
            <Button testID="cancel" label={dismissal} kind="plain" onPress={dismiss} />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { ...column, flex: 1, justifyContent: 'flex-end', padding: space.md },
  panel: { flexGrow: 0, borderRadius: radius.large, backgroundColor: colors.card },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  words: { gap: space.sm, marginBottom: space.sm },
}));
