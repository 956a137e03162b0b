const IDENTIFIER = 'app.singlehabittracker';
const PAGE = { light: '#F6F6F6', dark: '#0E0E10' };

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
    'expo-localization',
    '@react-native-community/datetimepicker',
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
