// A topic is something that a message or a note can be about. It has the `phrases` that name it,
// an `opener`, and `steps`: tactic ids, best first. Optionally, `tag` names it as a friction,
// `fact` is a fact worth quoting, and `strains` says that a smaller minimum may be the answer.
import { anyPhrase } from '../../../../utils/coach/safety/wording.js';
import { meaningOf } from '../reading.js';
import { CIRCUMSTANCE_TOPICS } from './circumstances.js';
import { FEELING_TOPICS } from './feelings.js';
import { BELIEF_TOPICS } from './mindset.js';

const compile = (topics) => topics.map((topic) => ({ ...topic, named: anyPhrase(topic.phrases) }));

const BELIEFS = compile(BELIEF_TOPICS);
const OBSTACLES = compile([...CIRCUMSTANCE_TOPICS, ...FEELING_TOPICS]);

export const TOPICS = [...BELIEFS, ...OBSTACLES];

const namedIn = (topics) => (meaning) => topics.filter(({ named }) => named.test(meaning));

export const beliefsIn = namedIn(BELIEFS);
export const obstaclesIn = namedIn(OBSTACLES);

/** The topics with a `tag` that a note, or a pattern's subject, names. */
export const frictionsIn = (note) => obstaclesIn(meaningOf(note ?? '')).filter(({ tag }) => tag);
