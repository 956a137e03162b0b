/** The user's own records, which an export holds. */
export const EXPORTED_KINDS = [
  'habits',
  'habitVersions',
  'checkIns',
  'insights',
  'coachMessages',
  'weeklyReviews',
];

/** What stays on this device. It is stored with the records so that one write can change both. */
const DEVICE_KINDS = ['requests', 'deletions', 'accounts', 'preferences'];

export const RECORD_KINDS = [...EXPORTED_KINDS, ...DEVICE_KINDS];

export const NO_RECORDS = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []]));
