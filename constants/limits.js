/** Longest text of each kind, in characters as `utils/text/length.js` counts them. */
export const MAX_LENGTH = {
  name: 60,
  minimum: 120,
  plan: 120,
  reason: 200,
  note: 500,
  reflection: 500,
  message: 1000,
  memory: 120,
};

/** Loose bounds on stored coach text and lists, which keep any one record small enough to read. */
export const MAX_STORED = { prose: 8000, label: 500, list: 50, breaks: 2000 };

export const BACKFILL_DAYS = 7;

export const MAX_RESTORE_MEGABYTES = 50;
