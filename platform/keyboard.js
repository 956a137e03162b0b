import { Keyboard } from 'react-native';

/** Calls `listener(isShown)` as the on-screen keyboard comes and goes, until the result is called. */
export function watchKeyboard(listener) {
  // Only iOS sends the "will" events, which let the layout move with the keyboard.
  const subscriptions = [
    Keyboard.addListener('keyboardWillShow', () => listener(true)),
    Keyboard.addListener('keyboardDidShow', () => listener(true)),
    Keyboard.addListener('keyboardWillHide', () => listener(false)),
    Keyboard.addListener('keyboardDidHide', () => listener(false)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** A phone's multiline input grows by itself, and its return key starts a new line. */
export const messageInputProps = () => ({});

/** For a multiline input that holds one long line: the return key ends the typing. */
export const wrappedLineProps = {
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  scrollEnabled: false,
};
