// A write reaches other tabs' view of localStorage a moment after it returns. So a tab keeps the
// lock for a little while after its last write, and the next tab to get it reads what was written.
const SETTLE_MS = 150;

let release = null;
let releaseTimer;

const acquire = () =>
  new Promise((granted, refused) => {
    navigator.locks.request('records', () => new Promise(granted)).catch(refused);
  });

/** Runs `task` while no other tab writes. The store runs one task at a time. */
export async function withWriteLock(task) {
  // Browsers offer locks on HTTPS and loopback only.
  if (!navigator.locks) return task();
  clearTimeout(releaseTimer);
  release ??= await acquire();
  try {
    return await task();
  } finally {
    releaseTimer = setTimeout(() => {
      release();
      release = null;
    }, SETTLE_MS);
  }
}

/** Calls `onChange` when another tab writes `key` or clears the storage. */
export function watchKey(key, onChange) {
  const listener = (event) => {
    if (event.key === key || event.key === null) onChange();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
