import state from 'react-native-web/dist/modules/TextInputState';

// The sheet's input calls this on blur. React Native Web has it only under its older name.
export default Object.assign(state, { currentlyFocusedInput: state.currentlyFocusedField });
