const IDENTIFIER = 'app.singlehabittracker';
const PAGE = { light: '#F6F6F6', dark: '#0E0E10' };

// eas.json starts with an address that leads nowhere, and no build may go out with it.
if (process.env.API_URL?.endsWith('.invalid')) {
  throw new Error('Set API_URL in eas.json to your backend’s https address.');
}

export default {
  name: 'Single Habit',
  slug: 'single-habit-tracker',
  scheme: 'singlehabit',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage is left out of device backups unless this says otherwise.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PAGE.dark,
    },
    // Without this, Android may deliver a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { name: 'Single Habit', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The app is in English only, and a mirrored layout would leave its arrows pointing backwards.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    './plugins/withoutPush.cjs',
    ['expo-notifications', { icon: './assets/notification.png', color: '#4F755B' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    './plugins/withRecordBackup.cjs',
    ['./plugins/withStorageLimit.cjs', { megabytes: 200 }],
  ],
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT },
};
