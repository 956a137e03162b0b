import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../constants/doubleTap';

let lastPress = null;

const isDoubleTap = (first, second) =>
  Math.abs(second.timestamp - first.timestamp) < DOUBLE_TAP_MS &&
  Math.abs(second.pageX - first.pageX) < DOUBLE_TAP_REACH &&
  Math.abs(second.pageY - first.pageY) < DOUBLE_TAP_REACH;

/**
 * `onPress`, without the second half of a double tap. That half still counts when `describe()`
 * gives the same text for both, which means that one unchanged control was pressed twice.
 */
export function guardPress(onPress, describe) {
  if (!onPress) return undefined;
  return (event) => {
    const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses at no point.
    if (pageX === undefined) return onPress(event);

    const press = { pageX, pageY, timestamp, control: describe?.() };
    const isRepeat = Boolean(press.control) && press.control === lastPress?.control;
    if (lastPress && isDoubleTap(lastPress, press) && !isRepeat) return undefined;
    lastPress = press;
    return onPress(event);
  };
}
