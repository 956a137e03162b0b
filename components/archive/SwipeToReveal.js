import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

/** A swipe to the left uncovers `renderAction(close)`. */
export function SwipeToReveal({ renderAction, children }) {
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, { close }) => renderAction(close)}
    >
      {children}
    </Swipeable>
  );
}
