import { useRef } from 'react';
import { View } from 'react-native';
import { MAX_LENGTH } from '../../../constants/limits';
import { themedStyles } from '../../../context/appearance';
import { useMessageDraft } from '../../../hooks/coach/useMessageDraft';
import { lightTap } from '../../../platform/haptics';
import { messageInputProps } from '../../../platform/keyboard';
import { size, space } from '../../../src/design/metrics';
import { lengthOf } from '../../../utils/text/length';
import { TextBox } from '../../ui/Field';
import { GlyphButton } from '../../ui/GlyphButton';
import { Text } from '../../ui/Text';

const LIMIT = MAX_LENGTH.message;
const COUNTER_FROM = 0.8 * LIMIT;

export function Composer({ habit, onSend }) {
  const styles = useStyles();
  const input = useRef(null);
  const { text, canSend, change, submit } = useMessageDraft(habit.id, onSend);
  const { style, ...platformProps } = messageInputProps(submit);
  const length = lengthOf(text);

  function pressSend() {
    lightTap();
    submit();
    // The button is about to be disabled, and the next thing to do is to type again.
    input.current.focus();
  }

  return (
    <View style={styles.composer}>
      {length >= COUNTER_FROM && <Text variant="caption" tone="muted">{`${length}/${LIMIT}`}</Text>}
      <View style={styles.row}>
        <TextBox
          ref={input}
          testID="coach-input"
          aria-label="Message to the coach"
          placeholder="Ask about your habit"
          multiline
          limit={LIMIT}
          value={text}
          onChangeText={change}
          style={[styles.input, style]}
          {...platformProps}
        />
        <GlyphButton
          testID="coach-send"
          icon="up"
          tone="inverse"
          label="Send"
          disabled={!canSend}
          onPress={pressSend}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  composer: {
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: { flex: 1, minWidth: 0, maxHeight: size.target * 3 },
  send: { width: size.control, height: size.control, backgroundColor: colors.text },
}));
