import { anyOf, except, replacing, searchable } from '../../../utils/coach/safety/matching.js';
import { plainWording } from '../../../utils/coach/safety/wording.js';

const SLIPS = [
  [/(?<=\d ?)mins?\b/g, 'minutes'],
  [/\b(min|minumum|minimun|minium|mininum)\b/g, 'minimum'],
  [/\bstreek\b|(?<=(my|longest|best|current) )steak\b/g, 'streak'],
  [/\bhabbit/g, 'habit'],
  [/\b(to|2)(?= (hard|easy|much|tired|busy)\b)/g, 'too'],
  [/\b(shud|shld)\b/g, 'should'],
  [/\b(wat|wht|wot)\b/g, 'what'],
  [/\b(rn|atm)\b/g, 'now'],
];

const NOT = '(not|isnt|wasnt|arent|aint|dont|doesnt|didnt|never|no longer)';
const DEGREE = 'that|really|even|actually|very|so|too|at all|exactly|usually|ever';
const LINK =
  'because|about|the|a|it|its|is|im|i|feel|feeling|felt|find|get|getting|been|think|(matter|lack) of';
const UP_TO_FOUR_FILLERS = `((${DEGREE}|${LINK}) )?`.repeat(4);

/** "not bored", and also "I don't really get bored or tired". */
const denied = (words) => `${NOT} ${UP_TO_FOUR_FILLERS}(${words})( (or|nor) *)?`;

const NOT_EASY = denied('easy|easier');

const RULED_OUT = anyOf(
  denied('hard|difficult|much|struggl*|bored|boring|boredom|tired|busy|stress*|lazy|distracted'),
  denied('forget*|forgot|miss*|skip*|quit*|giving up|phone|weather|rush*|sick|ill|travel*'),
  '(time|motivation|energy|size|*ing) (isnt|its not) (the|a|an|my) (problem|issue)',
  '(its not|isnt) (about |the |a |lack of )?(time|motivation|energy)( thing| problem| issue)?',
  except(
    '(have|got) (plenty of|enough|loads of|lots of|the) time<end>',
    '(dont|never|havent) ~1 (have|got)',
  ),
);

/** A message to search, with what it denies taken out: "I'm not bored" is not about boredom. */
export function meaningOf(text) {
  const wording = SLIPS.reduce((words, [slip, to]) => words.replace(slip, to), plainWording(text));
  const message = searchable(wording.replace(/^[. ]+|[. ]+$/g, ''));
  return replacing(replacing(message, NOT_EASY, 'hard'), RULED_OUT, '_');
}
