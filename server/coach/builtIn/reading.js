import { anyPhrase, plainWording } from '../../../utils/coach/safety/wording.js';

const NOT = '(not|isnt|wasnt|arent|aint|dont|doesnt|didnt|never|no longer)';
const FILLER =
  '(that|really|even|actually|very|so|too|at all|exactly|because|about|the|a|it|its|is|im|i|feel|feeling|felt|find|get|getting|been|think|matter of|lack of|usually|ever)';
const DENIABLE =
  '(hard|difficult|much|struggl\\w+|bored|boring|boredom|tired|busy|stress\\w*|forget\\w*|forgot|lazy|miss\\w*|skip\\w*|distracted|phone|weather|rush\\w*|sick|ill|travel\\w*|quit\\w*|giving up)';

const REWRITES = [
  [`${NOT} (${FILLER} ){0,4}(easy|easier)`, 'hard'],
  [`${NOT} (${FILLER} ){0,4}${DENIABLE}( (or|nor) \\w+)?`, '_'],
  [
    `(time|motivation|energy|remembering|size|\\w+ing) (isnt|is not|its not) (the|a|an|my) (problem|issue)`,
    '_',
  ],
  [
    '(its not|isnt) (about |the |a |lack of )*(time|motivation|energy)( thing| problem| issue)?',
    '_',
  ],
  [
    '(have|got) (plenty of|enough|loads of|lots of|the) time(?= \\.|$| (but|and|i)\\b)(?<!(dont|never|havent) \\w+ \\w+ time)',
    '_',
  ],
  ['mins?(?<=\\d ?mins?)', 'minutes'],
  ['min|minumum|minimun|minium|mininum', 'minimum'],
  ['streek|steak(?<=(my|longest|best|current) steak)', 'streak'],
  ['habbit(s?)', 'habit$1'],
  ['(to|2) (?=(hard|easy|much|tired|busy)\\b)', 'too '],
  ['shud|shld', 'should'],
  ['wat|wht|wot', 'what'],
  ['rn|atm', 'now'],
].map(([phrase, replacement]) => [anyPhrase([phrase], 'g'), replacement]);

/** Plain wording with what it denies taken out, so that "I'm not bored" is not about boredom. */
export const meaningOf = (text) =>
  REWRITES.reduce((words, [pattern, to]) => words.replace(pattern, to), plainWording(text)).replace(
    /^[. ]+|[. ]+$/g,
    '',
  );
