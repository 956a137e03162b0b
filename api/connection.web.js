// Where `navigator.connection` exists, NetInfo listens only to that and misses these events.
const EVENTS = ['online', 'offline'];

/** Calls `listener(isOnline)` at the start and on each change, until the result is called. */
export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
