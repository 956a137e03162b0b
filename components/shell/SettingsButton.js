import { router } from 'expo-router';
import { GlyphButton } from '../ui/GlyphButton';

const openSettings = () => router.navigate('/settings');

export function SettingsButton() {
  return (
    <GlyphButton testID="open-settings" icon="settings" label="Settings" onPress={openSettings} />
  );
}
