import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A swipe to the left uncovers `renderAction(close)`. The browser's own scrolling does the work. */
export function SwipeToReveal({ renderAction, children }) {
  const [track, setTrack] = useState(null);
  return (
    <View ref={setTrack} style={styles.track}>
      <View style={styles.front}>{children}</View>
      <View style={styles.behind}>{renderAction(() => track.scrollTo({ left: 0 }))}</View>
      <View style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    overflowX: 'auto',
    overscrollBehaviorX: 'contain',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  front: { width: '100%', zIndex: 1, scrollSnapAlign: 'start' },
  behind: { position: 'sticky', right: 0, flexDirection: 'row' },
  // A sticky element moves, so it cannot be the point to snap to.
  end: { width: 1, marginLeft: -1, scrollSnapAlign: 'end' },
});
