import { PLAIN_CRISIS_REPLY } from '../../../constants/safety.js';
import { REQUEST_SCHEMAS } from '../../../utils/schemas/requests.js';
import { agreementProblem, problem, repeatProblems } from '../checks/index.js';
import { withoutRepeats } from '../novelty.js';
import { CARD_RULES, draftOf, NOTE_REFERRAL, readDays } from './shared.js';

const { body: insightRequest, reply: insightReply } = REQUEST_SCHEMAS.insight;

const MOST_SENTENCES = 2;
const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });

/** A day that was added later can be the earliest in the record without being the first made. */
const miscallsFirst = ({ text }, { facts }) =>
  /\b(?:is|was|['’]s|on) your (?:very )?first check-in(?! (?:since|after|in|of|on|at|with|this)\b)/i.test(
    text,
  ) && facts.find(({ id }) => id === 'total')?.data.daysDone > 1;

export const insight = {
  name: 'insight',
  request: insightRequest,
  reply: insightReply,
  draft: draftOf(insightReply, { said: true }),

  task: `The person has just made "checkIn". Write the small card that they see next. If it is "backfilled", they added a past day, which says nothing about today.
- "text": one or two sentences of plain text about this check-in, in the light of the earlier ones. "lead" is a point that they have not heard lately: make it in your own words, unless their note calls for something else. Do not make the point of any of "previousInsights". Ask nothing.
- "frictionTags": what made it harder, a word or two each, taken from their notes. Often none.
- "suggestion": "shrink" or "expand" together with a proposal of that type, or else "none".
${CARD_RULES}`,

  read: ({ checkIn }, reader) => readDays([checkIn], reader),

  fixedReply: (flag) => ({
    text: flag === 'crisis' ? PLAIN_CRISIS_REPLY : NOTE_REFERRAL,
    frictionTags: [],
    suggestion: 'none',
  }),

  leadOf: ({ text }) => text,

  textsOf: ({ text, frictionTags }) => [text, ...frictionTags],

  problemsOf: (reply, body) => [
    agreementProblem(reply, 'suggestion'),
    [...sentences.segment(reply.text.trim())].length > MOST_SENTENCES &&
      problem('length', 'Write one or two sentences.'),
    ...repeatProblems(reply, reply.text, body.previousInsights, body),
    miscallsFirst(reply, body) && problem('figure', 'This is not their first check-in.'),
  ],

  finish: (reply, { body }) => withoutRepeats(reply, reply.text, body),
};
