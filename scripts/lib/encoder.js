import { downloadEncoder } from '../../server/coach/reader/encoder/download.js';

const PROGRESS_STEPS = 5;

/** Fetches the sentence encoder if it is ours to fetch. A failure is told, and stops nothing. */
export async function fetchEncoder(encoder) {
  if (!encoder?.hubUrl) return;
  let stepsShown = null;

  function showProgress(received, total) {
    if (stepsShown === null) {
      process.stderr.write(`Fetching the coach’s sentence encoder (${Math.ceil(total / 1e6)} MB):`);
    }
    const steps = Math.floor((received / total) * PROGRESS_STEPS);
    if (steps !== stepsShown) process.stderr.write(` ${(steps * 100) / PROGRESS_STEPS}%`);
    stepsShown = steps;
  }

  const failure = await downloadEncoder(encoder, showProgress).catch((error) => error);
  if (stepsShown !== null) process.stderr.write('\n');
  if (failure) {
    const cause = failure.cause?.code ?? failure.message;
    console.error(
      `The sentence encoder could not be fetched (${cause}). The next start tries again.`,
    );
  }
}
