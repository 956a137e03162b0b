import { loadSchemas } from '../utils/schemas/load';
import { malformed } from './errors';

const LONGEST_WAIT_MS = 300;

/** On the web the schemas are fetched, and saving must not depend on the network. */
function schemasIfAtHand() {
  let timer;
  const tooLate = new Promise((resolve) => {
    timer = setTimeout(resolve, LONGEST_WAIT_MS, null);
  });
  return Promise.race([loadSchemas().catch(() => null), tooLate]).finally(() =>
    clearTimeout(timer),
  );
}

/** The tap on Done stores nothing that was typed, and must not wait for zod to load or to run. */
const isCheckingIn = (before, after) => after.checkIns.length === before.checkIns.length + 1;

/** Rejects when a record that is new or changed in `after` does not fit its shape. */
export async function checkChange(before, after) {
  if (isCheckingIn(before, after)) return;
  const schemas = await schemasIfAtHand();
  const fault = schemas?.faultInChange(before, after);
  if (fault) throw malformed(fault);
}
