import { randomUUID } from 'node:crypto';

export { recordsFrom } from '../../scripts/lib/sampleRecords.js';

/** Runs an operation as the store would at the instant `at` (ISO), on a device in `zone`. */
export const apply = (records, operation, input, at, zone = 'UTC') =>
  operation(records, input, { now: Date.parse(at), deviceZone: zone, newId: randomUUID });
