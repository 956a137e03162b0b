const SHORT_WINDOW = 560;

// Safari reports the Enter that ends a composition with this code, and not as composing.
const COMPOSING_KEY_CODE = 229;

const GROWS_WITH_TEXT = { rows: 1, style: { fieldSizing: 'content' } };

/** A browser does not announce its keyboard. It shows as a window that shrinks while typing. */
export function watchKeyboard(listener) {
  const { visualViewport } = window;
  const check = () =>
    listener(document.activeElement.matches('textarea') && visualViewport.height < SHORT_WINDOW);
  visualViewport.addEventListener('resize', check);
  return () => visualViewport.removeEventListener('resize', check);
}

/** The input grows with its text. With a mouse at hand, Enter sends and Shift+Enter starts a line. */
export const messageInputProps = (send) => ({
  ...GROWS_WITH_TEXT,
  onKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
    if (!window.matchMedia('(pointer: fine)').matches) return;
    event.preventDefault();
    send();
  },
});

/** React Native Web keeps Enter from starting a line only when there is a submit handler. */
export const wrappedLineProps = { ...GROWS_WITH_TEXT, blurOnSubmit: true, onSubmitEditing() {} };
