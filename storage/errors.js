/** A read or write that did not work. Its message is written for the user. */
export class StorageError extends Error {
  name = 'StorageError';
  maySalvage = true;
}

export const readFailed = (cause) =>
  cause instanceof StorageError
    ? cause
    : new StorageError('This device’s storage could not be read.', { cause });

export const damaged = () => new StorageError('Part of what is stored on this device is damaged.');

/** Nothing is damaged, and keeping only what this version can read would lose the rest. */
class NewerFormatError extends StorageError {
  maySalvage = false;
}

export const newerFormat = () =>
  new NewerFormatError('What is stored here is from a newer version of the app. Update the app.');

export const malformed = (fault) =>
  new StorageError(`That wasn’t saved: ${fault}. Nothing else has changed.`);

export const isOutOfRoom = (error) => /quota|full|space/i.test(String(error));

export function writeFailed(cause) {
  const message = isOutOfRoom(cause)
    ? 'That wasn’t saved: it does not fit in this device’s storage. Nothing else has changed.'
    : 'That wasn’t saved: this device’s storage did not take it. Nothing else has changed.';
  return new StorageError(message, { cause });
}
