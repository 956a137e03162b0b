/** Something the operator has to mend. Commands print its message as one line, with no stack. */
export class OperatorError extends Error {}

// code: [HTTP status, a message fit to show a user]. The app retries a 5xx and never a 4xx.
export const PROBLEMS = {
  invalid_request: [400, 'The request could not be read.'],
  signed_out: [401, 'Please sign in again.'],
  wrong_credentials: [401, 'That email and password do not match an account.'],
  foreign_host: [403, 'This server does not answer to that host name.'],
  foreign_origin: [403, 'This server answers only its own app.'],
  pairing_code: [403, 'Enter the pairing code shown in the terminal that runs the server.'],
  premium_needed: [403, 'The coach is part of Premium.'],
  receipt_refused: [403, 'This purchase was not accepted.'],
  not_found: [404, 'There is nothing at this address.'],
  email_taken: [409, 'An account with this email already exists. Sign in instead.'],
  consent_needed: [409, 'Please check who receives what you send to the coach, and agree to it.'],
  history_deleted: [410, 'This request was deleted with the rest of the coach history.'],
  too_large: [413, 'The request is too large.'],
  not_json: [415, 'Send the request as application/json.'],
  invalid_reply: [422, 'The coach could not put a sound answer together. Please try again.'],
  // Not 408, which browsers resend by themselves.
  timeout: [424, 'The coach took too long to answer. Please try again.'],
  too_many_attempts: [429, 'Too many attempts. Please try again in a few minutes.'],
  too_many_turns: [429, 'That is a lot at once. Please try again in a minute.'],
  daily_limit: [429, 'The coach has reached its limit for today. It will be back tomorrow.'],
  server_error: [500, 'Something went wrong on the server. Please try again.'],
  coach_unavailable: [503, 'The coach cannot be reached just now.'],
  database_unavailable: [503, 'The server is not available just now. Please try again later.'],
};

/** A refusal that reaches the caller as `{code, message, field?}`. */
export class ApiError extends Error {
  constructor(code, { message, field } = {}) {
    const [statusCode, standardMessage] = PROBLEMS[code];
    super(message ?? standardMessage);
    Object.assign(this, { statusCode, code, field });
  }
}
