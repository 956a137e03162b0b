import { gap, near } from '../../../../utils/coach/safety/wording.js';

const CHANGE =
  '(new|old|previous|last|earlier|smaller|bigger|lower|higher|current) (minimum|version|target|goal|size)|(the|that|my|your) (change|switch|suggestion)|shrinking|lowering|raising|reducing|(going|making it) (smaller|bigger)|(dropping|cutting|going|switching|changing) (it )?(down |up |back )?to|since (i|we|the) (chang|shr[aiu]nk|lower|rais|reduc|dropp|cut|switch|made|went)\\w*';
const ASKS =
  '(whats|what is|what was|whats been|how long|how big|how many|tell me|show me|remind me|hows|how is|what)';

export const RECORD = {
  known: ['what (do|can|else do) you (know|remember|see)|do you remember|what have i told you'],
  version: [
    `(how|hows|did|has|have|is|was|am i)${gap(5)}(${CHANGE})${gap(5)}(go|going|gone|went|help|helped|helping|work|worked|working|better|easier|harder|difference|compare|doing|worth|good idea|right call|right move)`,
    `(how|hows|is it|has it|am i|have i)${gap(4)}(go|going|gone|do|doing|done|been|better|easier|harder)${gap(3)}(${CHANGE})`,
    `(hows|how is|how has|how did) (my|the|this) minimum|compare${gap(3)}(minimums?|versions?)|what was my (old|previous|last) minimum`,
  ],
  archive: [
    'archiv\\w+|(has|is) (it|this)( habit)? (stuck|a habit (yet|now))|(know|tell) (if|when|whether|that) (it|its|this|the habit)( has| is)? (stuck|a habit)|move on to|ready (to move on|for (a|the|my) (new|next) habit)',
  ],
  longestStreak: [
    near(
      'longest|best|record|highest|biggest|max|most',
      'streak|in a row|consecutive|chain|without (a gap|a break|missing)',
      4,
    ),
    'longest (run|stretch|ive)|(whats|what is) my (personal )?(best|record)$|best run of',
  ],
  streak: [
    `${ASKS}${gap(3)}streak|(current|my) streak( now| at| please)?$|^streak$|current run|how (many|long)${gap(5)}(in a row|straight|consecutive|running)|(am i on|do i (still )?have) a streak|streak (am i|do i|is it)`,
  ],
  week: [
    `how (many|often|did|have|was|has)${gap(7)}((this|last|past|my) week|last (7|seven) days)`,
  ],
  daysOff: [`how (many|often)${gap(5)}(miss|skip)\\w*`],
  total: [
    `how (many|often)${gap(4)}(days|times|check ?ins?|sessions|have i|did i|do i)|(whats|what is) (my|the) total|in total|total (days|check|count|number)\\w*|altogether`,
    '(success|completion|hit) rate|percent\\w*|how consistent|when did i (start|begin)|how long (have i been|ago did i|since i started)',
  ],
  difficulty: [
    `average|how (hard|difficult|easy|tough) (has|have|is|was|did)|${ASKS}${gap(2)}difficulty|(is|has) it (been )?(getting|got|gotten) (any )?(easier|harder)`,
  ],
  today: [
    `(did|have) i${gap(4)}(today|yet|yesterday)|when (did i last|was (my|the) last)|am i done`,
  ],
  minimum: [
    '(whats|what is|remind me( of| what)?) my (current )?minimum( again| now| is| version)?$',
  ],
  bestTime: [
    `at my best|my best (time|days?)|when (am i|do i|is it|does it|have i|has it)${gap(3)}(best|easiest|easier|better|most|usually|normally|well)|(time|days?)${gap(4)}(works?|suits?|is|are) (me )?(best|easiest)|am i better (in|at|on)`,
  ],
  patterns: [
    'patterns?|trends?|(have|do) you (notice|see|spot)\\w*|my notes|in common',
    `what(s| is)?${gap(3)}(mak(es?|ing)${gap(3)}(hard|harder|easier|difficult|tough|tougher|worse|better|skip|miss)|helps|helping|hurts|hurting|trips? me|tripping|holding me|(gets?|getting) in (my|the) way|affects?|works for me|throws me|derails|stopping me)`,
    `why${gap(4)}(some|certain|those|bad|hard) days|(which|what) days?${gap(4)}(hard\\w*|worst|miss|skip|struggle)|(biggest|main) (obstacle|problem|barrier|blocker)|when (do i|is it) (struggle|miss|skip|hardest)|(is|are|does|do) (\\w+ ){1,3}(harder for me|affect)`,
  ],
  overview: [
    'how (am i|have i been|ive been|im) (doing|getting on|going)|hows (it|my \\w+|this) (going|looking)|how is (it|my \\w+|this) going|(my|making|any) progress|summar\\w+|recap|overview|stats|am i (doing (ok|okay|well|alright)|on track|improving|getting better)|where (am i|do i stand)',
  ],
};
