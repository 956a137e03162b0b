// Tells a list of habits ("Run, read and meditate") from one habit with a list in it ("Eat fruit,
// veg and nuts"). It reads English, and in doubt it sees one habit.
import { subjectOfName } from '../minimum/quantity/subject.js';
import { PHRASE_ENDS } from '../minimum/quantity/vocabulary.js';
import { capitalised, tidyLine } from '../text/words.js';
import { isSameName } from './names.js';

/** Never inside brackets, and not the comma of "10,000" or the signs of "C++", "R&B" and "5/day". */
const JOINT =
  /((?:\s*(?:,(?!\d{3})|;)\s*|\s[&+/]\s|\/(?!day|week)(?=[a-z]{3})|\s(?:and|then|plus)\s)(?:(?:and|then|also|&)\s)*)(?![^(]*\))/i;

/** Words that open a habit's name, besides the practices such as "run" and "piano". */
const OPENS_A_HABIT =
  /^(?:drink|eat|sleep|floss|brush|save|budget|play|take|make|track|quit|stop|cut|lose|no|less|more|go|do|get|wake|(?:push|pull|sit)-?ups?|squats?)$/;

/** These only lead up to the habit: "Go outside and walk". */
const LEAD_IN =
  /^(?:go|get|wake|sit|stand|lie|stop|come|try|show)(?: (?:up|down|out|outside|home))?$/i;

const firstWordOf = (part) => part.toLowerCase().split(' ')[0];

const opensAHabit = (part) =>
  subjectOfName(part).topics.includes('practice') || OPENS_A_HABIT.test(firstWordOf(part));

const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun|week)(?:days?)?$/;

/** "every day", "Mondays", "20 minutes" and "slowly" say how the habit before them is done. */
const isManner = (word) => PHRASE_ENDS.has(word) || WEEKDAY.test(word) || /^\d|ly$/.test(word);

/** An unknown word after "Call mum" is one more to call. After a lone "Run" it is its own habit. */
function continues(previous, part) {
  if (LEAD_IN.test(previous)) return true;
  return !opensAHabit(part) && (previous.includes(' ') || isManner(firstWordOf(part)));
}

/** The habits that `name` lists, or none when it reads as one. */
export function habitsListedIn(name) {
  const [first, ...rest] = tidyLine(name)
    .replace(/^[\s,;]+|(?:[\s,;.&+]|\band\b)+$/gi, '')
    .split(JOINT);
  const parts = [first];
  for (let index = 0; index < rest.length; index += 2) {
    const [joint, part] = rest.slice(index, index + 2);
    if (part) parts.push(continues(parts.at(-1), part) ? parts.pop() + joint + part : part);
  }
  const habits = parts.filter(
    (part, index) => parts.findIndex((p) => isSameName(p, part)) === index,
  );
  const isList = habits.length > 2 || habits.filter(opensAHabit).length === 2;
  return isList ? habits.map(capitalised) : [];
}
