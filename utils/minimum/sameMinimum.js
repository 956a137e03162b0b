import { tidyLine } from '../text/words.js';

const comparable = (text) => tidyLine(text).replace(/(\d) (?=[a-z])/gi, '$1');

/** Extra spaces change nothing, nor does the one in "20 pages". Any other can: "1 5 minute walk". */
export const isSameMinimum = (a, b) => comparable(a) === comparable(b);

/** For checking older records, in which a change of spaces alone made no version. */
export const isSameButForSpaces = (a, b) => a.replace(/\s/g, '') === b.replace(/\s/g, '');
