import { StyleSheet } from 'react-native-web';
import { domProps } from './domProps.web';

/** A span or a link. react-native-web's Text costs several times as much, for features unused here. */
export function RawText({ numberOfLines, selectable, maxFontSizeMultiplier, style, ...props }) {
  const Element = props.href ? 'a' : 'span';
  const clamp = numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }];
  const look = [props.href && styles.link, styles.text, clamp, selectable && styles.selectable];
  return <Element dir="auto" {...domProps(props, [look, style])} />;
}

const styles = StyleSheet.create({
  text: { position: 'relative', maxWidth: '100%', whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
  link: { color: 'inherit' },
  clamped: { display: '-webkit-box', WebkitBoxOrient: 'vertical', overflow: 'hidden' },
  selectable: { userSelect: 'text' },
});
