import AsyncStorage from '@react-native-async-storage/async-storage';
import { setMakingRoom } from './values';

const keyOf = (userId) => `billing:${userId}`;

export const readReceipt = async (userId) => JSON.parse(await AsyncStorage.getItem(keyOf(userId)));

export const writeReceipt = (receipt) =>
  setMakingRoom(keyOf(receipt.userId), JSON.stringify(receipt));

export const removeReceipt = (userId) => AsyncStorage.removeItem(keyOf(userId));
