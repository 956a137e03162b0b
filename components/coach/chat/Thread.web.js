import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { NewestButton, READING_BACK_FROM } from './NewestButton';

const FIRST_ROWS = 8;
const MORE_ROWS = 12;
const KEPT_ROWS = 40;
const DRAW_AHEAD = '600px';

/**
 * An inverted list would put the newest message first for a screen reader, the Tab key and a
 * selection. So rows are in order here, in a box that scrolls from its end. Earlier rows are drawn
 * as they come near, and dropped again by `showNewest`.
 */
export function Thread({ ref, messages, renderMessage, footer }) {
  const scroller = useRef(null);
  const arrivals = useRef(null);
  const { first, setFirst, openedAt } = useDrawnRows(messages.length);
  const [isReadingBack, setIsReadingBack] = useState(false);

  function showNewest() {
    scroller.current.scrollTop = 0;
    setFirst(Math.max(first, messages.length - KEPT_ROWS));
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  // A reply that is taller than the box is shown from its first line.
  const last = messages.at(-1);
  const replyId = last.role === 'coach' ? last.id : null;
  useLayoutEffect(() => {
    if (!replyId || -scroller.current.scrollTop > READING_BACK_FROM) return;
    const replies = arrivals.current.querySelectorAll('[data-testid="coach-reply"]');
    const top = replies[replies.length - 1]?.getBoundingClientRect().top ?? Infinity;
    scroller.current.scrollTop -= Math.max(0, scroller.current.getBoundingClientRect().top - top);
  }, [replyId]);

  const rows = (start, end) =>
    messages.slice(start, end).map((_, offset) => renderMessage(start + offset));

  return (
    <View style={styles.thread}>
      <View
        ref={scroller}
        testID="coach-thread"
        role="region"
        aria-label="Conversation"
        tabIndex={0}
        onScroll={({ currentTarget }) =>
          setIsReadingBack(-currentTarget.scrollTop > READING_BACK_FROM)
        }
        style={styles.scroller}
      >
        <View>
          {first > 0 && <Earlier scroller={scroller} first={first} onShow={setFirst} />}
          {rows(first, openedAt)}
          {/* Only what arrives is announced, and not what scrolling draws. */}
          <View ref={arrivals} role="log">
            {rows(Math.max(first, openedAt), messages.length)}
            {footer}
          </View>
        </View>
      </View>
      {isReadingBack && <NewestButton onPress={showNewest} />}
    </View>
  );
}

/** Rows are drawn from `first` on. Those from `openedAt` on arrived while the thread was open. */
function useDrawnRows(count) {
  const start = Math.max(0, count - FIRST_ROWS);
  const [first, setFirst] = useState(start);
  const [openedAt, setOpenedAt] = useState(count);
  const [lastCount, setLastCount] = useState(count);
  if (count !== lastCount) {
    setLastCount(count);
    // A restore can swap the whole thread, which then opens afresh.
    if (count < lastCount || count > lastCount + MORE_ROWS) {
      setFirst(start);
      setOpenedAt(count);
    }
  }
  return { first, setFirst, openedAt };
}

/** Draws more rows when it comes near the screen, or when a screen reader presses it. */
function Earlier({ scroller, first, onShow }) {
  const button = useRef(null);
  const next = Math.max(0, first - MORE_ROWS);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.at(-1).isIntersecting && onShow(next),
      { root: scroller.current, rootMargin: DRAW_AHEAD },
    );
    observer.observe(button.current);
    return () => observer.disconnect();
  }, [scroller, next, onShow]);
  return (
    <Button
      ref={button}
      kind="plain"
      label="Earlier messages"
      onPress={() => onShow(next)}
      style={styles.earlier}
    />
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  scroller: { flex: 1, flexDirection: 'column-reverse', overflowX: 'hidden', overflowY: 'auto' },
  // The browser must hold the messages in place as rows are added, and not this button.
  earlier: { overflowAnchor: 'none' },
});
