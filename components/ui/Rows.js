import { Children } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, size, space } from '../../src/design/metrics';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Rows on one card, with a line between them. */
export function RowGroup({ title, note, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <Text variant="overline" tone="muted" level={2}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {Boolean(note) && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

/** A label and its detail. With `onPress` it is a button. `children` replace the arrow. */
export function Row({ label, detail, tone, style, children, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Tappable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children ?? (props.onPress && <Icon name="right" tone="muted" size={18} />)}
    </Container>
  );
}

/** A row that is one switch, so the label is part of the target. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  card: { gap: 0, padding: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.text, backgroundColor: colors.text },
  thumb: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.inverse },
}));
