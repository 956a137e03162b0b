import { isRecordKey } from './keys';

/** In characters, for everything under one address. */
export const CAPACITY = 5 * 1024 * 1024;

// Safari counts two for each character of a value that has any beyond Latin-1, such as a curly quote.
const COST_OF_A_CHARACTER = navigator.vendor?.startsWith('Apple') ? 2 : 1;

/** How full the storage is, from 0 to 1 or more, when the pages hold `length` characters. */
export function shareUsed(length) {
  const others = Object.keys(localStorage).filter((key) => !isRecordKey(key));
  const total = others.reduce((sum, key) => sum + localStorage.getItem(key).length, length);
  return (total * COST_OF_A_CHARACTER) / CAPACITY;
}
