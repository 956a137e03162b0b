// Text with no role of its own, which takes its look from the text around it.
export { Text as RawText } from 'react-native';
