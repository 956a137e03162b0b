import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { Tappable } from './Tappable';

/** A raised block. With `onPress` the whole card is a button. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Tappable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
