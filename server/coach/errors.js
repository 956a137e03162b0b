// Neither error's message holds anything that the user or the model wrote, so both can be logged.

/** The model could not be reached or would not serve the request. A later try may work. */
export class CoachUnavailable extends Error {
  name = 'CoachUnavailable';
}

/** The model answered, but with nothing that may be shown. */
export class CoachReplyInvalid extends Error {
  name = 'CoachReplyInvalid';
}
