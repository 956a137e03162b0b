import { Text } from 'react-native';
import { guardPress } from '../../platform/doubleTap';

/** Text with no role of its own, which takes its look from the text around it. */
export function RawText({ onPress, ...props }) {
  return <Text onPress={guardPress(onPress)} {...props} />;
}
