// A browser has no keychain. Its storage is open only to pages from the app's own address.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setMakingRoom } from './values';

export const readSecret = (key) => AsyncStorage.getItem(key);
export const writeSecret = setMakingRoom;
export const removeSecret = (key) => AsyncStorage.removeItem(key);
