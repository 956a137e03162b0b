/**
 * Why a call to the backend, or a coach request, came to nothing. A record's `failure` is a key.
 * It is a Map because keys arrive in files and replies, where one can be "__proto__".
 */
export const FAILURE_MESSAGES = new Map(
  Object.entries({
    unreachable: 'The server could not be reached. Check your connection.',
    unavailable: 'The server could not answer just now.',
    timeout: 'The answer took too long.',
    refused: 'The coach could not help with that one.',
    empty_reply: 'The coach’s answer came back empty.',
    invalid_reply: 'The answer that came back could not be used.',
    rejected: 'The server did not accept the request.',
    too_many_turns: 'That was a lot at once. Try again in a minute.',
    daily_limit: 'The coach has reached its limit for today. It will be back tomorrow.',
    premium_needed: 'Premium was not active when this was sent.',
    consent_needed: 'Not sent on: who receives your data had changed.',
    cancelled: 'Not sent: sharing with the coach was turned off.',
    storage_full: 'Not sent: this device’s storage is full. Make room in Settings, then retry.',
    signed_out: 'Please sign in again.',
    no_server: 'This build of the app has no server address, so accounts and the coach are off.',
  }),
);
