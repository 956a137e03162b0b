import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Page } from './Page';

/** A route's Page. A covered tab stays in the document, so it is hidden from the keyboard here. */
export function Screen(props) {
  return (
    <View style={[styles.screen, !useIsFocused() && styles.covered]}>
      <Page {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: { visibility: 'hidden' } });
