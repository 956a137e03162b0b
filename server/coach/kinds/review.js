import { PLAIN_CRISIS_REPLY } from '../../../constants/safety.js';
import * as z from 'zod/mini';
import { MAX_COUNT } from '../../../utils/coach/limits.js';
import { REQUEST_SCHEMAS } from '../../../utils/schemas/requests.js';
import { agreementProblem, problem, repeatProblems } from '../checks/index.js';
import { withoutRepeats } from '../novelty.js';
import { CARD_RULES, draftOf, NOTE_REFERRAL, readDays } from './shared.js';

const { body: reviewRequest, reply: reviewReply } = REQUEST_SCHEMAS.review;

const LIST_ITEM = /^\s*[-*•] |(?:^|[.;:] )\(?\d[.)] /gm;
const SECOND_ADJUSTMENT =
  /(?:^|[.;!] )(?:also|second(?:ly)?|additionally|in addition|alternatively|plus|on top of that)\b|\b(?:and|you (?:could|can|might|should)) also\b|\b(?:two|three|\d) (?:changes|adjustments)\b/i;

function hasSeveralAdjustments(reply) {
  const extraField = Object.keys(reply).some(
    (field) => /adjustment/i.test(field) && !(field in reviewReply.shape),
  );
  const listItems = reply.adjustment.match(LIST_ITEM) ?? [];
  return extraField || listItems.length > 1 || SECOND_ADJUSTMENT.test(reply.adjustment);
}

/** Staying with last week's adjustment is fine. Going back to one before it is taking turns. */
const leftBehind = ({ previousAdjustments }) =>
  previousAdjustments.filter((text) => text !== previousAdjustments.at(-1));

const CRISIS_REVIEW = {
  patterns: 'One of your notes from this week sounded very heavy, and that comes first.',
  frictionPoints: [],
  adjustment: PLAIN_CRISIS_REPLY,
  adjustmentType: 'other',
};

export const review = {
  name: 'review',
  request: reviewRequest,
  reply: reviewReply,
  // Unknown fields are kept until the checks, which must see a second adjustment under any name.
  draft: z.looseObject(draftOf(reviewReply, { said: true }).shape),

  task: `Review the week that began on "weekStart", whose check-ins are "checkIns". Use plain text.
- "patterns": two or three sentences on how the week went, beginning with what went well.
- "frictionPoints": up to 3 short things that made it harder, taken from the ratings and notes. None if there were none.
- "adjustment": exactly one change for the coming week, in a sentence or two. After a good week it may be to change nothing. "lead" is one that fits and that they have not heard lately: use it unless you see a better. Do not go back and forth between "previousAdjustments".
- "adjustmentType": "shrink" or "expand" together with a proposal of that type, "timing" for a change of when, or else "other".
${CARD_RULES}`,

  read: ({ checkIns }, reader) => readDays(checkIns, reader),

  // One sore day does not cost the week its review: `finish` adds the referral to it.
  fixedReply: (flag) => (flag === 'crisis' ? CRISIS_REVIEW : null),

  leadOf: ({ adjustment }) => adjustment,

  textsOf: ({ patterns, frictionPoints, adjustment }) => [patterns, ...frictionPoints, adjustment],

  problemsOf: (reply, body) => [
    ...repeatProblems(reply, reply.adjustment, leftBehind(body), body),
    agreementProblem(reply, 'adjustmentType'),
    hasSeveralAdjustments(reply) && problem('adjustments', 'Give exactly one adjustment.'),
  ],

  finish(written, { body }) {
    const reply = withoutRepeats(written, written.patterns, body);
    if (reply.safety !== 'medical') return reply;
    const frictionPoints = [NOTE_REFERRAL, ...reply.frictionPoints];
    return { ...reply, frictionPoints: frictionPoints.slice(0, MAX_COUNT.frictionPoints) };
  },
};
