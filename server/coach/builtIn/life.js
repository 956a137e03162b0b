// Lasting things that people say about their lives. They are remembered, and change the advice.
import { MAX_COUNT } from '../../../utils/coach/limits.js';
import { anyOf, except, holds, inOrder, searchable } from '../../../utils/coach/safety/matching.js';
import { plainWording } from '../../../utils/coach/safety/wording.js';

const SPEAKER = '(i|im|ive|we|and|as)( (*ly|also|now|still|just|often|do|been|got))?';

/** Said of themselves: "I usually work nights", or just "Work nights". */
const own = (phrase) => `^${phrase}, ${SPEAKER} ${phrase}`;

const CHILDREN = '(kids?|children|baby|newborn|toddlers?|twins|* (year|month) old)';

/** `step` replaces general advice on timing, and `unfit` tactics are never offered. */
const LIFE = [
  {
    memory: 'Works night shifts',
    named: anyOf(
      own(
        '(work*|on|do|doing|started) (the |permanent )?(nights|night ?shifts?|graveyard|overnights?)',
      ),
      'im an? * on nights, my night ?shifts?',
      except('im a night *', 'owl, person'),
    ),
    since: 'Since you work nights, go by your own day.',
    step: 'shift-anchor',
    unfit: ['not-mornings', 'weekend-cue'],
  },
  {
    memory: 'Works changing shifts',
    named: anyOf(
      own('(work*|on|do) ((rotating|changing|irregular|different|split|# hour) )?shifts'),
      inOrder(
        'my (shifts|rota|roster|hours)',
        2,
        'chang*, var*, rotat*, different, all over, irregular',
      ),
      'shift worker, im an? ~2 on ~2 shifts',
    ),
    since: 'Since your shifts change, a set hour will not work.',
    step: 'shift-anchor',
    unfit: ['weekend-cue'],
  },
  {
    memory: 'Has kids at home',
    wordings: {
      baby: 'Has a baby',
      newborn: 'Has a newborn',
      toddler: 'Has a toddler',
      twins: 'Has twins',
      child: 'Has children',
    },
    named: anyOf(
      own(`(have|has|had|got) ~2 ${CHILDREN}`),
      `(my|our) ${CHILDREN}, (im|up|home) with (a|the) ${CHILDREN}, the kids`,
      '(single|new|stay at home) (mum|mom|dad|parent)',
    ),
    since: 'With children at home, quiet moments are hard to predict.',
    step: 'around-children',
  },
  {
    memory: 'Cares for someone',
    named: anyOf(
      own('a (full time )?(carer|caregiver)'),
      own('(cares?|caring) for (my|someone)'),
      own('look(ing)? after my (mum|mom|dad|mother|father|wife|husband|partner)'),
    ),
    since: 'Since you care for someone, your time is not all your own.',
    step: 'around-children',
  },
  {
    memory: 'Is not a morning person',
    wordings: { owl: 'Is a night owl' },
    named: anyOf(
      own('(is )?(not|never been) (really )?a morning person'),
      own('(is )?a night (owl|person)'),
      own('hate mornings'),
    ),
    since: 'You said that mornings are not your time.',
    step: 'not-mornings',
    unfit: ['earlier', 'busy-day'],
  },
  {
    memory: 'Travels often',
    named: own(
      '(travels?|fly|on the road|away) (a lot|often|for work|most weeks|every (other )?week|constantly)',
    ),
    since: 'Since you travel often, the cue has to travel too.',
    step: 'travel',
  },
  {
    memory: 'Commutes by train or bus',
    named: anyOf(
      own('(commutes?|take|get|spend) ~4 (train|bus|tube|subway|metro|tram)'),
      'my (train|bus) (ride|commute|journey)',
    ),
    since: 'You mentioned your commute.',
    step: 'waiting-time',
  },
  {
    memory: 'Works from home',
    named: own('(work* (from home|remotely)|wfh)'),
    since: 'Since you work from home, closing the laptop makes a good cue.',
    step: 'anchor',
    unfit: ['before-sitting'],
  },
].map((item) => ({ unfit: [], wordings: {}, ...item }));

const NO_LONGER = /\b(anymore|no longer|used to|stopped|if i|dont work)\b/;
const GENERAL_TIMING = ['anchor', 'same-slot', 'earlier'];

const sentencesOf = (text) =>
  plainWording(text)
    .split(/ \. | but /)
    .map((words) => words.trim());

function lifeIn(text) {
  const sentences = sentencesOf(text)
    .filter((sentence) => !NO_LONGER.test(sentence))
    .map(searchable);
  return LIFE.filter(({ named }) => sentences.some((sentence) => holds(sentence, named)));
}

/** What a message tells about this person that is not remembered yet. */
export function newMemories({ text, memories }) {
  const known = memories.flatMap(lifeIn);
  const isSaid = (word) => text.toLowerCase().includes(word);
  return lifeIn(text)
    .filter((item) => !known.includes(item))
    .map(({ memory, wordings }) => wordings[Object.keys(wordings).find(isSaid)] ?? memory)
    .slice(0, MAX_COUNT.remember);
}

/** What is known from the message being answered, the thread and the memories, in that order. */
export function lifeOf({ text = '', messages = [], memories }) {
  const written = messages.filter(({ role }) => role === 'user').map((message) => message.text);
  return [...new Set([text, ...written, ...memories].flatMap(lifeIn))];
}

/** Tactic ids as `{id, since}`, fitted to this person. `since` says what a choice rests on. */
export function fitToLife(ids, life) {
  const fits = (id) => life.every(({ unfit }) => !unfit.includes(id));
  const personal = life.map(({ step, since }) => ({ id: step, since }));
  return ids
    .flatMap((id) => (GENERAL_TIMING.includes(id) ? [...personal, { id }] : [{ id }]))
    .filter(({ id }) => fits(id));
}
