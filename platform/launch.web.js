const SETTLE_MS = 3000;

/** Called once the first screen can show. The offline copy waits, to leave the start undisturbed. */
export function finishLaunch() {
  if (__DEV__) return;
  setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(() => {}), SETTLE_MS);
}
