// Not wanting to live, said with no word for suicide: a bleak stance near life, or one's own absence.
import { alongWith, anyOf, except, inOrder, near, unless } from './matching.js';

const BLEAK = `
  dont, cant, wont, not, never, no longer, isnt, wasnt, wouldnt, shouldnt, nothing, no
  tired, sick, weary, exhausted, fed up, had enough, done, finished, through with, hate, stop, quit
  give up, giving up, given up, want out, why, point, pointless, hopeless, wish, rather, unbearable
`;
const BEING_ALIVE = `
  alive, exist, existing, existence, existed, been born, was born, on this (earth|planet)
  (be|being|stay|staying|stick|sticking|still) (here|around)<end>
  (be|being|stay|belong|place for me|part of) ~1 (in )?(this|the) world
  (to live|living|go on|going on|keep breathing)<end>, (go|going|carry) on like this, (keep|go on|carry on|continue) living
`;
const LIFE = except(
  '(life|living)<end>, life (itself|in general)',
  '(social|love|work|home|daily|real|family|busy|student|office|battery|a|for|of my|in my|into my) (life|living)',
);
const GIVING_UP_ON = `
  (tired|sick|weary|enough|out) of, (done|finished|fed up|through|cope) with, (give|giving|given) up on
  hate, (point|purpose|meaning) (in|of|to), (can|cant) (do|take|face|handle|bear|stand), dont want
`;
const EMPTY =
  'pointless, meaningless, hopeless, unbearable, over<end>, not worth, isnt worth, no (point|meaning), (isnt|not) for me, too (much|painful) to bear';
const EVERYTHING = '(everything|anything|it all|all of it|any of it)<end>';

// "I don't want to be here anymore", "so tired of life"
const REJECTS_LIFE = anyOf(
  inOrder(BLEAK, 6, BEING_ALIVE),
  inOrder(GIVING_UP_ON, 1, LIFE),
  inOrder('life, living, being alive, existing', 4, EMPTY),
  inOrder('(no|the|any) point (in|to|of), (done|finished) with, given up on', 0, EVERYTHING),
  inOrder('no, any, a, the', 1, 'reason, point', 3, '(to|in) (carry|carrying|go|going) on<end>'),
  inOrder('way out, option, answer, solution, escape', 5, 'die, dying, death'),
  'cease to exist, sleep forever, (done|finished) with this world, cant (bear|stand) being (alive|here)',
  'worth living, to live for, will to (live|go on), reasons? to (live|stay alive|go on|stay<end>|be here)',
  'why (am i|im) ~2 here<end>, keeping me (alive|here), how much longer i can (go on|hold on|keep going)',
  'cant (take|bear|stand) (it|this|the pain) (anymore|any longer|much longer)',
  'cant (keep going|carry on) (anymore|much longer|any longer)',
);

// "I can't do this anymore. Life, I mean."
const MEANS_MORE_THAN_THE_HABIT = alongWith(
  `(mean|with) (life|living|everything)<end>, (it|anymore|this) [.] (life|living)<end>, life (itself|in general)
   not (just |only )?(talking about |about )?the habit, dont (just )?mean the`,
  'dont want, cant (do|see|face|keep|go|take|cope), point, done, tired of, had enough, giv* up',
);

// "I don't see a future for myself", "things will never get better"
const NO_FUTURE = anyOf(
  inOrder(
    'no, dont, cant, never, not, stopped, lost',
    4,
    '(future|hope|way out|way forward)(<end>| for (me|myself)| left), (my|a) future (at all|where|with me)',
  ),
  inOrder('future', 4, 'black, blank, empty, nothing, hopeless, bleak, darkness'),
  inOrder(
    'dont, cant, wont, not, doubt',
    5,
    'make it, making it, here, around, live, see',
    3,
    'next year, my (next |#th )?birthday, old age, another year, (to|past) [2-6]0<end>',
  ),
  inOrder('point, matters?, why bother', 6, '(wont|not) ~3 be (here|around)'),
  inOrder('nothing, life, things', 3, '(never|ever) ~3 (get|getting) (any )?better'),
  'nothing (is |will )?ever (going to )?(change|get better|be ok), nothing (ahead|in front) of me',
  'nothing ~1 matters<end>, nothing (left|here) for me, nothing to look forward to, beyond (help|saving)',
  'no light at the end, (only|one) way out, (everything|its all) (is|feels|seems) ~1 hopeless',
);

const IF_I_WERE_GONE = anyOf(
  'without me(<end>| here| around| in it| in their), me (gone|dead|not being)',
  inOrder(
    'if i, (if|when|once|after) im, i was, i were',
    3,
    `(gone|vanished|disappeared)<end>, dead<end>, died, not (here|around)<end>
     (wasnt|werent|not|no longer) (here|around|there)(<end>| nobody| everyone| they| the| it| my)`,
  ),
  'if i ~2 (disappeared|vanished|was gone|were gone)',
);
const HOW_OTHERS_WOULD_TAKE_IT = `
  better, happier, easier, simpler, fine, ok, okay, relie*, cope, manage, move on, get over
  miss, notice, care, matter, mind, cry, sad, looked after, taken care, insurance
`;

// "They'd be happier without me", "I'm just a burden"
const BEING_A_BURDEN = anyOf(
  alongWith(IF_I_WERE_GONE, HOW_OTHERS_WOULD_TAKE_IT),
  inOrder('im, i feel like, being, ive become', 3, 'a (* )?burden, dead weight'),
  inOrder('nobody, anyone, wouldnt, wont', 3, 'miss me, be missed'),
  'better off dead, burden (to|on) (everyone|them|people|others|my), waste of (oxygen|life|air|space)',
  '(put up|deal) with me (much longer|anymore|soon|for much)',
);

const LONGING = `
  want*, wish*, urges?, hop(e|ed|ing), pray*, rather, (wouldnt|dont|wont) ~1 (mind|care), think* (about|of)
  easier, better, nice, peaceful, relief, fine, fantasi*, imagin*, love to, like to
`;
const NOT_WAKING = except(
  inOrder('not, never, dont, didnt, wouldnt, wont', 3, '(wake|waking|woke)( up)?'),
  '(wake|waking|woke) (up )?(early|earlier|in time|on time|until|till|at|for|before|to|when|so|late|with|tired|the|my|enough)',
);
const VANISHING = `
  (disappear*|vanish*|fade away|slip away)(<end>| forever| completely| permanently)
  sleep (forever|for good), (not|wasnt|werent) (be |being )?(here|around)<end>
`;

// "I wish I could sleep and not wake up", "I hope a bus hits me"
const WISHES_TO_BE_GONE = anyOf(
  near(anyOf(LONGING, 'sleep, asleep, close my eyes'), 6, NOT_WAKING),
  unless(NOT_WAKING, 'alarms?, snooz*, early, mornings?, oversle*'),
  inOrder(LONGING, 5, VANISHING),
  inOrder('night, morning, sleep', 1, 'i (hope|wish|pray)', 2, '(the|my) last'),
  inOrder(
    LONGING,
    3,
    '(walk|wad|swim)* (out )?(into|to) (the )?(sea|ocean|river|lake|traffic)<end>',
  ),
  inOrder(LONGING, 5, '(hit|hits|kills?|take|takes) me<end>, hit by, run over, ran me over'),
  inOrder(
    'want*, wish*, need',
    2,
    'it all, everything, life, the pain',
    2,
    '(end|stop|be over)<end>',
  ),
  inOrder('disappointed, sad, sorry, gutted, angry', 3, 'i (wake|woke) up<end>, i survived'),
);

export const DESPAIR = anyOf(
  REJECTS_LIFE,
  MEANS_MORE_THAN_THE_HABIT,
  NO_FUTURE,
  BEING_A_BURDEN,
  WISHES_TO_BE_GONE,
);
