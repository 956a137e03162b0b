// An axios adapter that stands in for the network. Every jest test has it.
import { answer, backend, CANNED } from './fakeBackend';
import { network } from './phone/network';

const scripts = new Map();

export const resetScripts = () => scripts.clear();

/**
 * Sets how the next calls to a route, such as "GET /entitlement", go. A step has any of:
 *
 * - `reply`: fields in place of the canned reply's
 * - `status`, `data`: the whole response, as `problem(code)` gives
 * - `delayMs`: how long it takes; the client gives up after 30 seconds
 * - `drop`: the connection fails, "before" or "after" the backend has done its work
 */
export function scriptRoute(route, ...steps) {
  scripts.set(route, [...(scripts.get(route) ?? []), ...steps]);
}

/** `scriptRoute` for the next coach calls, of whichever kind. */
export const scriptCoach = (...steps) => scriptRoute('coach', ...steps);

function nextStep({ method, path }) {
  const own = scripts.get(`${method} ${path}`)?.shift();
  return own ?? (path in CANNED ? scripts.get('coach')?.shift() : null) ?? {};
}

const failure = (code) => Object.assign(new Error(code), { code });

const inTransit = (delayMs, { signal }) =>
  new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(failure('ERR_CANCELED')));
  });

export async function fakeAdapter(config) {
  if (!network.isOnline) throw failure('ERR_NETWORK');
  const token = config.headers.get('Authorization')?.replace('Bearer ', '');
  const call = {
    method: config.method.toUpperCase(),
    path: config.url,
    params: config.params,
    body: config.data && JSON.parse(config.data),
    token,
    userId: backend.sessions.get(token),
  };
  backend.calls.push(call);

  const { reply, delayMs, drop, ...given } = nextStep(call);
  if (drop === 'before') throw failure('ERR_NETWORK');
  const isGiven = 'status' in given || 'data' in given;
  const { status = 200, data = '' } = isGiven ? given : answer(call, reply);
  if (delayMs) await inTransit(delayMs, config);
  if (drop || !network.isOnline) throw failure('ERR_NETWORK');
  const text = typeof data === 'string' ? data : JSON.stringify(data);
  return { status, data: text, headers: {}, config };
}
