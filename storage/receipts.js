import AsyncStorage from '@react-native-async-storage/async-storage';

const keyOf = (userId) => `billing:${userId}`;

export const readReceipt = async (userId) => JSON.parse(await AsyncStorage.getItem(keyOf(userId)));

export const writeReceipt = (receipt) =>
  AsyncStorage.setItem(keyOf(receipt.userId), JSON.stringify(receipt));

export const removeReceipt = (userId) => AsyncStorage.removeItem(keyOf(userId));
