// A topic is something that a message or a note can be about. It has the pattern by which it is
// `named`, an `opener`, and `steps`: tactic ids, best first. Optionally, `tag` names it as a
// friction, `keepsDays` says that the days already done bear on it, `needsRest` that
// nobody should be urged to restart,
// and `strains` that a smaller minimum may be the answer.
import { holds } from '../../../../utils/coach/safety/matching.js';
import { meaningOf } from '../reading.js';
import { CIRCUMSTANCE_TOPICS } from './circumstances.js';
import { FEELING_TOPICS } from './feelings.js';
import { BELIEF_TOPICS } from './mindset.js';

const namedIn = (topics) => (meaning) => topics.filter(({ named }) => holds(meaning, named));

export const beliefsIn = namedIn(BELIEF_TOPICS);
export const obstaclesIn = namedIn([...CIRCUMSTANCE_TOPICS, ...FEELING_TOPICS]);

/** The topics with a `tag` that a note, or a pattern's subject, names. */
export const frictionsIn = (note) => obstaclesIn(meaningOf(note ?? '')).filter(({ tag }) => tag);
