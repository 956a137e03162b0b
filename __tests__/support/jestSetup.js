// Stand-ins for what only a phone has. Each keeps its state in ./phone/, where tests can reach it.
import { resetScripts } from './fakeAdapter';
import { resetBackend } from './fakeBackend';
import { resetDevice } from './phone/device';
import { resetDisk } from './phone/disk';
import { resetFiles } from './phone/files';
import { keychain } from './phone/keychain';
import { resetNetwork } from './phone/network';
import { resetNotifications } from './phone/notifications';

jest.mock('@react-native-async-storage/async-storage', () => require('./phone/disk').asyncStorage);
jest.mock('@gorhom/bottom-sheet', () => require('./phone/bottomSheet'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => require('./phone/device').device.isExpoGo,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => require('./phone/device').localization);
jest.mock('expo-file-system', () => require('./phone/files').fileSystem);
jest.mock('expo-sharing', () => require('./phone/files').sharing);
jest.mock('expo-document-picker', () => require('./phone/files').documentPicker);
jest.mock('expo-notifications', () => require('./phone/notifications').expoNotifications);
jest.mock(
  '@react-native-community/datetimepicker',
  () => require('./phone/notifications').dateTimePicker,
);
jest.mock('expo-secure-store', () => require('./phone/keychain').secureStore);
jest.mock('@react-native-community/netinfo', () => require('./phone/network').netInfo);
jest.mock('../../api/address', () => ({ backendAddress: () => 'http://backend.test' }));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = require('./fakeAdapter').fakeAdapter;
  return axios;
});
// Metro builds this from its source. In the compiled copy, Babel cannot find the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

beforeEach(() => {
  resetDevice();
  resetDisk();
  resetFiles();
  resetNotifications();
  resetNetwork();
  resetBackend();
  resetScripts();
  keychain.clear();
});
