import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap() {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
