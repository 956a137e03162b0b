import { EXPORTED_KINDS } from '../records/kinds.js';

export const FILE_FORMAT = 'single-habit-tracker';
export const FILE_VERSION = 1;

/** A dump of storage that could not be opened. It is for repair by hand, not for Restore. */
export const RAW_FORMAT = 'single-habit-tracker-raw';

export const exportOf = (records, now) => ({
  format: FILE_FORMAT,
  version: FILE_VERSION,
  exportedAt: new Date(now).toISOString(),
  ...Object.fromEntries(EXPORTED_KINDS.map((kind) => [kind, records[kind]])),
});
