/** A read or write that did not work. Its message is written for the user. */
export class StorageError extends Error {
  name = 'StorageError';
}

export const readFailed = (cause) =>
  cause instanceof StorageError
    ? cause
    : new StorageError('This device’s storage could not be read.', { cause });

export const damaged = () => new StorageError('Part of what is stored on this device is damaged.');

export const newerFormat = () =>
  new StorageError('What is stored here is from a newer version of the app. Update the app.');

export const malformed = (fault) =>
  new StorageError(`That wasn’t saved: ${fault}. Nothing else has changed.`);

export function writeFailed(cause) {
  const isFull = /quota|full|space/i.test(String(cause));
  const message = isFull
    ? 'That wasn’t saved: it does not fit in this device’s storage. Nothing else has changed.'
    : 'That wasn’t saved: this device’s storage did not take it. Nothing else has changed.';
  return new StorageError(message, { cause });
}
