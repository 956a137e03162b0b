// Talk about the size of the minimum.
import { anyOf, except, inOrder } from '../../../../utils/coach/safety/matching.js';

const IT =
  'it, this, things, (my|the) (* )?(minimum|goal|target|bar|habit|amount|number|time|count|length|distance|pages|minutes|reps)';
const A_MINIMUM = 'minimum, version, goal, target';

/** A verb with the minimum as its object, or with none: "lower it", "should I reduce?" */
const doneToIt = (verbs) => anyOf(inOrder(verbs, 0, IT), `(${verbs})(<end>| to| yet)`);

const LOWERING = anyOf(
  'shrink*, do less, in half, ease (off|up), make (my|the) (minimum|goal|target) easier',
  doneToIt('(lower|reduc|decreas|halv|lessen|shorten|trim)*'),
  except(
    '(scal|cut|dial|ton|eas|bring|knock|step|par)* (it |this |things |(my|the) * )?(back|down)',
    'back (up|in|into|on)',
  ),
  inOrder('make, making, go, going, something, even, bit', 3, 'smaller, shorter, lighter, lower'),
  inOrder(
    'smaller, easier, lower, shorter, lighter, tinier',
    0,
    anyOf(A_MINIMUM, 'one, * (be|help|work)'),
  ),
);

const RAISING = anyOf(
  doneToIt('(increas|rais|expand|extend|doubl|tripl|upp|bump|grow|lengthen)*'),
  '(step|ramp|level|scale|move|bump|dial|crank|kick|take|go|going|turn) (it |this |things |(my|the) (minimum|goal|target) )?up',
  '(i|to) up (it|my|the), next (level|rung|stage), (a|bigger) challenge, (challenge|push|stretch) myself, push (harder|further)',
  inOrder(
    'make (it|this), making (it|this), make (my|the) *, go, going, aim',
    2,
    'bigger, longer, harder, higher, further, tougher',
  ),
  inOrder('bigger, higher, harder, tougher, longer, larger', 0, A_MINIMUM),
  except(
    '(do|doing|for|add|handle|take on|want|need) (a (bit|little) |a few )?more',
    'more (time|motivation|energy|ideas|tips|discipline|help|fun|sleep|habits|than)',
  ),
);

const REFUSING = `
  dont, wont, rather not, not (going|ready|looking), without, no need, refuse, stop (telling|suggesting|asking)
`;
const KEEPING = except(
  'keep, keeping, leave, stay*, stick*',
  '(should i|can i|do i|cant) *, keep ~1 (up|going|fresh|interesting)',
);

// "No, I want to keep it at 10 pages"
export const KEEP = anyOf(
  inOrder(REFUSING, 3, anyOf(LOWERING, RAISING, inOrder('chang*', 0, IT))),
  inOrder(KEEPING, 0, IT, 0, 'as, at, the same, where, how, alone, like'),
  inOrder('want, like, rather, prefer, going', 1, KEEPING, 0, anyOf(IT, 'at, with #')),
  inOrder('ill, lets, rather, im', 0, KEEPING, 0, 'at, with, to, it$, my minimum'),
  '^(no|nah|nope) ([.] )?~4 (keep|leave|stay|stick), ^keep (it|my minimum)$, (minimum|target|goal|#|# *) stays',
);

/** With an amount in the message, these ask for that amount: "can I drop it to 3?" */
export const PARTICULAR = anyOf(
  inOrder(
    '(change|set|make|drop|cut|lower|reduce|shrink|raise|increase|bump|switch|move|go|put|take|bring|up)*',
    4,
    'to, it, at, minimum',
  ),
  '(what|how) about, (can|could|should|shall|may) (i|we), instead, lets, ^(maybe|try|just), ready for',
  '(want|like|rather) (to )?(do|try|go), minimum (to|of|be|should), would ~4 be',
);

const A_DIRECTION = 'shrink, smaller, lower, down, expand, bigger, raise, grow, up, easy, hard';

// "Is my minimum the right size?"
export const RIGHT_SIZE = anyOf(
  '(right|good|correct|wrong) (size|amount|level|minimum), what should my minimum be',
  inOrder('is', 0, IT, 1, '(right|ok|okay|realistic|reasonable)$'),
  inOrder(A_DIRECTION, 2, 'or', 2, A_DIRECTION),
  inOrder('should i (change|adjust|keep)', 0, IT),
);

// "Should I cut it down?"
export const SHOULD_SHRINK = anyOf(
  inOrder(
    'should i, do i need to, is it time to, think i should, would it help to, worth',
    2,
    LOWERING,
  ),
  inOrder('is, was', 4, 'too (much|big|hard|ambitious|high|long)'),
);

export const SHRINK = anyOf(
  LOWERING,
  '^(smaller|less|shorter)( please)?$, still too (much|big|hard|long)',
);

export const EXPAND = anyOf(
  RAISING,
  'too (easy|small|little|short|light), outgrown, (could|can) (easily )?do (way|much|a lot) more',
  '(time|ready) (to|for) ~1 (more|grow|progress), ready (to|for) ~3 (longer|further|bigger|harder)',
);

export const FEELS_HARD = `
  hard, harder, difficult, tough, tougher, rough, heavy, brutal, draining, punishing, gruell?ing, impossible
  (an|real|huge|such an|so much) effort, struggl*, fight, battle, ordeal, slog, grind, grinding, drag, dragging, uphill, torture, nightmare, mountain
  kill(ed|ing) me, wearing me, pulling teeth, wading through, over my head, takes everything, unsustainable
  endless, never ending, takes forever, like climbing, marathon, (wearing|wears) thin, fall* short, by a thread
  grit* my teeth, scrap(e|ing) (through|by), only just (manage|get|make)
  too (much|big|long|ambitious|high|many|demanding), bit(ten)? off more, aimed too, (not|isnt) working, a lot( *)?$
  (cant|barely|hardly) (keep|manage|cope|get through|finish|handle|sustain|do (it|this))
`;

export const FEELS_EASY = `
  easy, effortless, breeze, breezing, doddle, piece of cake, walk in the park, coasting, cruising, in my sleep
  (fly|flying|sail|sailing) through, (is|feels like) nothing, (no|any|zero|little) effort, not ~1 challeng*
  (doesnt|not|no longer) (stretch|test|push|tax)*, smashing, could (go again|keep going|carry on), left wanting, (loads|plenty) (left|in the tank), too comfortable, no sweat, (before|by the time) ive warmed
  (barely|hardly) (notice|register|feel|break)*, (always|usually) (do|end up doing|go) (more|over|past)
`;
