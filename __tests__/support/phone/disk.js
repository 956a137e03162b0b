/**
 * AsyncStorage's contents. `beforeWrite(key)` and `beforeRead(key)` may throw. As on iOS, a call
 * with several keys is not atomic.
 */
export const disk = { values: new Map(), beforeWrite() {}, beforeRead() {} };

export function resetDisk() {
  Object.assign(disk, { values: new Map(), beforeWrite() {}, beforeRead() {} });
}

/** Lets `count` more writes through and fails the rest. */
export function failWritesAfter(count, message = 'I/O error') {
  let left = count;
  disk.beforeWrite = () => {
    if (left-- <= 0) throw new Error(message);
  };
}

const lengthOnDisk = (values) =>
  [...values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

/** From now on the disk holds what it does and `spare` characters more. */
export function fillDisk(spare = 0) {
  const quota = lengthOnDisk(disk.values) + spare;
  disk.beforeWrite = (key, value) => {
    if (value === undefined || lengthOnDisk(new Map(disk.values).set(key, value)) <= quota) return;
    throw new Error('database or disk is full');
  };
}

export function allowWrites() {
  disk.beforeWrite = () => {};
}

function get(key) {
  disk.beforeRead(key);
  return disk.values.get(key) ?? null;
}

function set(key, value) {
  disk.beforeWrite(key, value);
  disk.values.set(key, value);
}

function remove(key) {
  disk.beforeWrite(key);
  disk.values.delete(key);
}

export const asyncStorage = {
  getAllKeys: async () => [...disk.values.keys()],
  getItem: async (key) => get(key),
  setItem: async (key, value) => set(key, value),
  removeItem: async (key) => remove(key),
  multiGet: async (keys) => keys.map((key) => [key, get(key)]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => set(key, value)),
  multiRemove: async (keys) => keys.forEach(remove),
};
