const PREFIX = 'records:';

export const INDEX_KEY = `${PREFIX}index`;

export const pageKey = (kind, pageId) => `${PREFIX}${kind}:${pageId}`;

/** Tells the index and the pages from the token and the receipts. */
export const isRecordKey = (key) => key.startsWith(PREFIX);
