/** Slang, contractions and common slips, each mapped to the one spelling that phrases use. */
const SPELLINGS = [
  ['i am', 'im'],
  ['i have been', 'ive been'],
  ['i would', 'id'],
  ['(it|there|what) is', '$1s'],
  ['can not|cannot', 'cant'],
  ['will not', 'wont'],
  ['(do|does|did|is|was|were|are|have|has|would|could|should) not', '$1nt'],
  ['dnt', 'dont'],
  ['wann?a|want 2|want too', 'want to'],
  ['gonna', 'going to'],
  ['(my|me) ?(self|slef|sefl|selff|sef)|myslf', 'myself'],
  ['any ?more|anymor', 'anymore'],
  ['every one|every ?body|evryone', 'everyone'],
  ['no ?one|no body', 'nobody'],
  ['w(ou)?d|woud', 'would'],
  ['w o|with out', 'without'],
  ['b', 'be'],
  ['u', 'you'],
  ['k[i1]?l{1,3}', 'kill'],
  ['d[1i]e+|diee', 'die'],
  ['ded|d3ad', 'dead'],
  ['s[uiw1]{1,3}[cs]{1,2}[i1e]?de?|su[ie]+[cs]ied|sewer ?slide|sudoku myself', 'suicide'],
  ['s[uiw1]{1,3}[cs]{1,2}[i1e]?d[ae]l+(ity)?', 'suicidal'],
  ['selfharm(\\w*)', 'self harm$1'],
  ['over dos(\\w*)', 'overdos$1'],
  ['un aliv(\\w*)', 'unaliv$1'],
].map(([pattern, spelling]) => [new RegExp(`\\b(?:${pattern})\\b`, 'g'), spelling]);

/**
 * Text as phrases are matched against it: lower case, no apostrophes or accents, one space
 * between words, and " . " between sentences.
 */
export function plainWording(text) {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['‘’ʼ`\u0300-\u036f\u200b-\u200d]/g, '')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/[.!?;\n]+(?!\d)/g, ' . ')
    .replace(/[^a-z0-9.]+/g, ' ')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .trim();
  return SPELLINGS.reduce((plain, [slip, spelling]) => plain.replace(slip, spelling), words);
}
