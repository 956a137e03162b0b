import { hide, preventAutoHideAsync } from 'expo-splash-screen';

preventAutoHideAsync().catch(() => {});

/** Called once the first screen can show. */
export const finishLaunch = () => hide();
