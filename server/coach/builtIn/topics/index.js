// A topic is what a message can be about. Its id is the name of its file of examples in
// ../../reader/examples/messages/. It has:
//   choice     how the user would say it, for when the coach asks what they meant
//   answer     a function of the turn (../answers/). The default gives advice, from:
//   openers    ways to begin, which take turns
//   grounds    what in the record bears on it (../grounds.js)
//   steps      tactic ids, best first
// and optionally:
//   tag        its name as a friction in a note
//   strains    a smaller minimum may be the answer
//   needsRest  nobody should be urged to restart
//   readsNotes its answer needs the frictions in recent notes
import { APP_TOPICS } from './app.js';
import { BELIEF_TOPICS } from './beliefs.js';
import { CIRCUMSTANCE_TOPICS } from './circumstances.js';
import { FEELING_TOPICS } from './feelings.js';
import { GAP_TOPICS } from './gaps.js';
import { PATH_TOPICS } from './path.js';
import { RECORD_TOPICS, SIZE_TOPICS, TALK_TOPICS } from './questions.js';

export const TOPICS = Object.fromEntries(
  Object.entries({
    ...APP_TOPICS,
    ...BELIEF_TOPICS,
    ...CIRCUMSTANCE_TOPICS,
    ...FEELING_TOPICS,
    ...GAP_TOPICS,
    ...PATH_TOPICS,
    ...RECORD_TOPICS,
    ...SIZE_TOPICS,
    ...TALK_TOPICS,
  }).map(([id, topic]) => [id, { id, steps: [], ...topic }]),
);
