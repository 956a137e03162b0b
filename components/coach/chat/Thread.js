import { useIsFocused } from 'expo-router';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';
import { NewestButton, READING_BACK_FROM } from './NewestButton';
import { spokenText } from './ReplyText';

const FIRST_ROWS = 8;

/** What is being read stays put when a message arrives below it. */
const HOLD_POSITION = { minIndexForVisible: 0 };

/**
 * `messages`, oldest first, then `footer`, opening at the end. `renderMessage` takes an index, and
 * `ref` gets `showNewest()`. The list is inverted, so only the newest rows are ever laid out first.
 */
export function Thread({ ref, messages, renderMessage, footer }) {
  const list = useRef(null);
  const [isReadingBack, setIsReadingBack] = useState(false);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  useAnnouncedReply(messages.at(-1));

  const showNewest = () => list.current.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showNewest }));

  return (
    <View style={styles.thread}>
      <FlatList
        ref={list}
        testID="coach-thread"
        inverted
        data={newestFirst}
        renderItem={({ index }) => renderMessage(messages.length - 1 - index)}
        ListHeaderComponent={footer}
        initialNumToRender={FIRST_ROWS}
        windowSize={7}
        maintainVisibleContentPosition={isReadingBack ? HOLD_POSITION : undefined}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsReadingBack(nativeEvent.contentOffset.y > READING_BACK_FROM)
        }
      />
      {isReadingBack && <NewestButton onPress={showNewest} />}
    </View>
  );
}

/** Has a screen reader say each reply that arrives while the thread is in front. */
function useAnnouncedReply({ id, role, text }) {
  const isInFront = useIsFocused();
  const seenId = useRef(id);
  useEffect(() => {
    if (id === seenId.current) return;
    seenId.current = id;
    if (role === 'coach' && isInFront) {
      AccessibilityInfo.announceForAccessibility(`Coach: ${spokenText(text)}`);
    }
  }, [id, role, text, isInFront]);
}

const styles = StyleSheet.create({ thread: { flex: 1 } });
