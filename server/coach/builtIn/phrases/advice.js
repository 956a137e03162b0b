// Requests for advice that name no particular obstacle.
import { anyOf, except, inOrder } from '../../../../utils/coach/safety/matching.js';

// "How do I get back into it?", "I haven't read since March"
export const COME_BACK = anyOf(
  '(get|getting|ease|jump|come|coming) back (in|into|on|to it|after|from), back on (track|the), restart*, resum*, (i|to) recover<end>',
  '(start|starting|begin) (again|over|afresh|fresh|from scratch), pick (it|this|things) (back )?up, get going again',
  '(fell|fallen|falling) off, off the wagon, dropped (everything|it|the ball), carry on, too late to',
  'been (a while|ages|~2 (days|weeks|week|month) since), (days|week|weeks|month) of nothing',
  inOrder(
    '(havent|ive not) (done|touched|been|*ed|read|run|written|sat)',
    4,
    'in, for, since, all',
  ),
);

export const LAPSE = `
  missed, skipped, slipped, lapsed?, stopped, (messed|screwed) up, (blew|blown) it, out the window, went to pot, ruined, off track, let it slide
  didnt do, if i (miss|skip), im back, out of the habit, lost (the thread|my way|momentum|my rhythm)
`;

const PART_OF_DAY = 'mornings?, evenings?, night, before, after';

// "When should I do it?", "mornings or evenings?"
export const WHEN = anyOf(
  'when (should|do|can|could|would|shall) i, when(s| is| would be) (best|better), when would you, where (should|do|can) i (put|fit|slot)',
  '(what|which|best|good|better|right|ideal) (time|slot|moment), time of day',
  inOrder(PART_OF_DAY, 4, 'or', 3, PART_OF_DAY),
);

export const BAD_DAY = '(on|for) (a )?(bad|hard|rough|low) days?<end>';

export const BEGIN = '(how|where) (do|should) i (even )?(get started|start|begin)$';

export const MAKE_IT_STICK = `
  stick, sticking, (in)?consisten*, keep (it|this) (up|going), keep going, stay on track, maintain, momentum
  make (it|this) (last|a habit|routine|permanent), long term, every day, build (a|the|this) (habit|routine)
  keep (missing|skipping), on and off
`;

export const WHAT_TO_CHANGE = `
  what ~3 (change|adjust|tweak|do differently), (change|adjust|tweak) (anything|something)
  (something|anything) (needs to|has to|to) (change|give), what (would|do) you (suggest|recommend|do)
  keep (missing|skipping)
`;

export const WHAT_NEXT = 'what (now|next), whats next, next step';

export const ANY_ADVICE = anyOf(
  WHAT_NEXT,
  'tips?, advice, thoughts$, better way, options, ideas?, suggestions?, help, what (should|can|do) i do, focus on, improve, stuck, plan',
  'where (do|should) i (even )?(start|begin), (just|only) start(ed|ing), new to this, first day',
);

/** Said of an illness, these put it in the past. */
export const RECOVERED = except(
  'better, recovered, (fine|well|ok|okay) (now|again), over (it|the|a), had, was, last (week|month), after',
  '(get|getting|not|when im|until im|no) ~1 better, (ive|have) had',
);
