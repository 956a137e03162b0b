/**
 * `code` says what went wrong and is safe to log. The message is not: it may quote the model's
 * server, and that may quote the user.
 */
export class CoachFailure extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = new.target.name;
    this.code = code;
  }
}

/** The model could not be reached or would not serve the request. A later try may work. */
export class CoachUnavailable extends CoachFailure {}

/** The model answered, but with nothing that may be shown. */
export class CoachReplyInvalid extends CoachFailure {}
