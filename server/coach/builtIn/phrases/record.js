// Questions about the record.
import { alongWith, anyOf, inOrder, near } from '../../../../utils/coach/safety/matching.js';

const ASKS = 'whats?, hows?, (tell|show|remind) me';
const HOW_MANY = 'how (many|often), (number|count|tally) of';
const UNBROKEN = `
  streaks?, chain, in a row, back to back, consecutive*, straight, on the (trot|bounce), unbroken, non ?stop
  without (a|any|miss*|skip*|stopping|breaking|dropping), (with no|no) (gaps?|breaks?|misses), days running, (run|stretch) of days
`;

export const WHAT_IS_KNOWN =
  'what (do|can|else do) you (know|remember|see), do you remember, what have i told you';

const A_CHANGE = `
  (new|old|previous|last|earlier|smaller|bigger|lower|higher|current) (minimum|version|target|goal|size)
  (the|that|my|your) (change|switch|suggestion), shrinking, lowering, raising, reducing
  (going|making it) (smaller|bigger), (dropping|cutting|going|switching|changing) (it )?(down |up |back )?to
  since (i|we|the) (chang|shr[aiu]nk|lower|rais|reduc|dropp|cut|switch|made|went)*
`;
const OUTCOME = `
  go, going, gone, went, help*, work(ed|ing)?, doing, done, better, easier, harder, difference, compare
  worth, good idea, right (call|move)
`;

// "Was going down to 5 pages the right call?"
export const HOW_VERSION_WENT = anyOf(
  inOrder('hows?, did, has, have, is, was, am i', 5, near(A_CHANGE, 5, OUTCOME)),
  'how(s| is| has| did) (my|the|this) minimum, compare ~3 (minimums?|versions?), was my (old|previous|last) minimum',
);

export const READY_TO_ARCHIVE = `
  archiv*, (has|is) (it|this)( habit)? (stuck|a habit (yet|now)), move on to
  (know|tell) (if|when|whether|that) ~3 (stuck|a habit), ready (to move on|for (a|the|my) (new|next) habit)
`;

// "What's the most days I've managed back to back?"
export const LONGEST_STREAK = anyOf(
  near('longest, best, record, highest, biggest, max*, most', 7, UNBROKEN),
  'longest (run|stretch|spell|ive|i have|i went|i kept), whats my (personal |all time )?(best|record|pb)$, best (run|stretch|spell)',
);

// "How many days in a row am I on?"
export const STREAK = anyOf(
  inOrder(ASKS, 4, 'streak'),
  inOrder('how (many|long)', 6, UNBROKEN),
  '(current|my) streak( now| at| please)?$, ^streak$, current run, (am i on|do i ~1 have) a streak, streak (am i|do i|is it)',
);

export const THIS_WEEK = inOrder(
  'how (many|often|did|have|was|has)',
  7,
  '(this|last|past|my) week, last (7|seven) days',
);

export const DAYS_OFF = inOrder(HOW_MANY, 5, 'miss*, skip*');

// "How many times have I checked in?"
export const TOTAL = anyOf(
  inOrder(HOW_MANY, 4, 'days, times, check ?ins?, sessions, (have|did|do) i'),
  alongWith(
    'total, tally, altogether, overall, all told',
    anyOf(ASKS, 'days, check ?ins?, count, number'),
  ),
  '(success|completion|hit) rate, percent*, how consistent',
  'when did i (start|begin), how long (have i been|ago did i|since i started)',
);

export const DIFFICULTY = anyOf(
  'average, how (hard|difficult|easy|tough) (has|have|is|was|did), (is|has) it ~1 (getting|got|gotten) ~1 (easier|harder)',
  inOrder(ASKS, 3, 'difficulty'),
);

export const DONE_TODAY =
  '(did|have) i ~4 (today|yet|yesterday), when (did i last|was (my|the) last), am i done';

export const MINIMUM =
  '(whats|remind me( of| what)?) my (current )?minimum( again| now| is| version)?$';

// "When does it go best?"
export const BEST_TIME = anyOf(
  'at my best, my best (time|days?), am i (any )?better (in|at|on), do i do better',
  inOrder(
    'when (am i|do i|is it|does it|have i|has it)',
    4,
    'best, easiest, easier, better, most, usually, normally, well',
  ),
  inOrder('time, days?', 4, '(works?|is|are|goes) ~2 (best|easiest), suits? me'),
);

const AFFECTS = `
  mak(es?|ing) ~3 (hard|harder|easier|difficult|tough|tougher|worse|better|skip|miss), affects?, works for me
  helps, helping, hurts, hurting, (trip|hold|throw|stop|knock|set)* me, derail*
  (gets?|getting) in (my|the) way, (behind|causes?|causing) ~2 (hard|bad|tough)
`;

// "What makes it harder for me?"
export const PATTERNS = anyOf(
  'patterns?, trends?, (have|do|can) you (notice|see|spot)*, my notes, in common',
  '(biggest|main) (obstacle|problem|barrier|blocker), when (do i|is it) (struggle|miss|skip|hardest)',
  '(is|are|does|do) ~3 (harder for me|affect)',
  inOrder('whats?', 3, AFFECTS),
  inOrder('why, how come', 4, 'some, certain, sometimes, (those|bad|hard) days'),
  alongWith(
    '(bad|hard|good|easy|tough|worst|best) (days|ones)',
    'share, link*, connect*, explain*, reason, differen*, caus*',
  ),
  inOrder('(which|what) days?', 4, 'hard*, worst, miss, skip, struggle'),
);

export const OVERVIEW = `
  how (am i|have i been|ive been|im) (doing|getting on|going), how(s| is) (it|my *|this) (going|looking)
  (my|making|any) progress, summar*, recap, overview, stats, where (am i|do i stand)
  am i (doing (ok|okay|well|alright)|on track|improving|getting better)
`;
