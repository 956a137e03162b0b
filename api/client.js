import { create } from 'axios';
import { FAILURE_MESSAGES } from '../constants/failures';
import { backendAddress } from './address';

const TIMEOUT_MS = 30_000;

const client = create({ validateStatus: null });

/** A call that came to nothing. Its message is written for the user. */
export class CallFailure extends Error {
  name = 'CallFailure';

  constructor(code, { message, field } = {}) {
    super(message ?? FAILURE_MESSAGES.get(code) ?? FAILURE_MESSAGES.get('rejected'));
    this.code = code;
    this.field = field;
    this.isWorthRetrying = code === 'unreachable' || code === 'unavailable';
  }
}

function failureOf({ status, data }) {
  if (status >= 500) return new CallFailure('unavailable');
  // A refusal from a proxy on the way has none of the backend's fields.
  const problem = typeof data?.code === 'string' ? data : { code: 'rejected' };
  const isSignedOut = status === 401 && problem.code !== 'wrong_credentials';
  return isSignedOut ? new CallFailure('signed_out') : new CallFailure(problem.code, problem);
}

/** The limit is our own timer, as on Android axios reports its timeout as a lost connection. */
async function sendInTime(request, signal) {
  const control = new AbortController();
  const abort = () => control.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await client.request({ ...request, signal: control.signal });
  } catch {
    throw new CallFailure(control.signal.aborted && !signal?.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** The option for a call that answers 204. A 200 is then some other page, such as a hotel's sign-in. */
export const NO_CONTENT = { expectsNoContent: true };

/** Resolves to the reply's body, or rejects with a CallFailure. */
export async function callBackend(
  method,
  url,
  { token, body, params, signal, expectsNoContent } = {},
) {
  const baseURL = backendAddress();
  if (!baseURL) throw new CallFailure('no_server');
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await sendInTime({ baseURL, method, url, headers, params, data: body }, signal);
  if (response.status >= 300) throw failureOf(response);
  if (expectsNoContent && response.status !== 204) throw new CallFailure('invalid_reply');
  return response.data;
}
