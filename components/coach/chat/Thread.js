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
 * `ref` gets `showNewest()`. The list is inverted, so that opening it lays out only its end.
 */
export function Thread({ ref, messages, renderMessage, footer }) {
  const list = useRef(null);
  const [isReadingBack, setIsReadingBack] = useState(false);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  useAnnouncedReply(messages.at(-1));

  const positionOf = (index) => messages.length - 1 - index;
  const showNewest = () => list.current.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showNewest }));

  // A reply that does not fit above the footer is shown from its first line, once, as it arrives.
  const ending = useRef(null);
  const listHeight = useRef(Infinity);
  const revealedId = useRef(messages.at(-1).id);
  function reveal({ id, role }, { height }) {
    if (id === revealedId.current) return;
    revealedId.current = id;
    const offset = height + ending.current.offsetHeight - listHeight.current;
    if (role === 'coach' && offset > 0 && !isReadingBack) list.current.scrollToOffset({ offset });
  }

  const renderRow = ({ item, index }) => (
    <View onLayout={({ nativeEvent }) => index === 0 && reveal(item, nativeEvent.layout)}>
      {renderMessage(positionOf(index))}
    </View>
  );

  return (
    <View style={styles.thread}>
      <FlatList
        ref={list}
        testID="coach-thread"
        inverted
        data={newestFirst}
        keyExtractor={(_, index) => String(positionOf(index))}
        renderItem={renderRow}
        onLayout={({ nativeEvent }) => (listHeight.current = nativeEvent.layout.height)}
        ListHeaderComponent={<View ref={ending}>{footer}</View>}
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
