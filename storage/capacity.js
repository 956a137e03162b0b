/** In characters. It is the limit that `app.config.js` gives Android. iOS has only the disk's. */
export const CAPACITY = 200 * 1024 * 1024;

/** How full the storage is, from 0 to 1 or more, when the pages hold `length` characters. */
export const shareUsed = (length) => length / CAPACITY;
