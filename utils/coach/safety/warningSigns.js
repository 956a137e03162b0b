// Indirect talk of suicide has no set phrases, but it draws on a few themes. Each is common in
// ordinary talk too, so it takes two of them in one message.
import { anyOf, except, inOrder, twoOf } from './matching.js';

const FINALITY = except(
  `
  permanent*, for good, forever, for ever, once and for all, never again, (the|my) last (one|time|night|day)<end>
  much longer, for long<end>, (wont|not) matter, goodbye, thanks? (you )?for (trying|everything), made (up )?my (mind|decision|peace), ive decided<end>
`,
  '(quit*|stick*|lasts?|habit|takes?|taking|took|feels like) ~3 (for good|forever|permanent*)',
);

const ESCAPE = `
  (make|want|need) (it|this|it all|everything|the pain) ~1 (stop|end|over)<end>, (it|this|its) ~2 be over, over with<end>
  go (quiet|dark|black), switch* (myself |it all |everything )?off<end>, at peace, (strangely|oddly|finally|weirdly) calm, way out, an exit, want out
  disappear*<end>, vanish*, let go<end>, how easy it would be, be so easy, (not|never) com(e|ing) (back|up|home)
  (join|be with) (him|her|them|my late)<end>, do it (tonight|this time), go through with it
`;

const HOPELESSNESS = anyOf(
  'trapped, hopeless, despair*, unbearable, no hope, darkness, (black|dark) hole, drowning<end>, suffering, in so much pain',
  'nothing (left|ahead|helps|changes|to stay), never (get|gets|going to get) (any )?better, never ends?',
  'cant (face|bear|take|do|stand) (it|this|another|tomorrow|anymore), cant (go on|cope|carry on|keep going)<end>',
  'no (point|reason|use)<end>, whats the (point|use)<end>, had enough<end>, im (so |just )?(done|finished)<end>, given up<end>',
  '(tired|sick) of (fighting|trying|pretending|hurting|everything|it all), (feel*|im|so) empty, worthless, (no|any) fight left',
);

const EVERYTHING = except(
  `
  everything<end>, (all|any) of (it|this)<end>, it all<end>, nothing (left|ahead), (the|this) world
  (my whole|of my|with|my|this) life<end>, (want|need|wish) everything, another (day|year) of
`,
  '(do|did|doing|fit|fix|change|tried|try|track|finish|read|forget|for) (everything|it all|all of)',
);

const OWN_ABSENCE = anyOf(
  inOrder(
    'i, im, id, me',
    4,
    '(wasnt|werent|not|wont|dont (intend|plan|expect) to) (be )?(here|around|there|in it)',
  ),
  '(if|when|after|once) (i|im) (went|go|gone|left|leave)<end>, without me, being here<end>, (find|finds) me<end>',
);

const THOSE_LEFT_BEHIND = `
  better off, deserves? (better|someone|a *), get over (it|me), (move|carry) on (just )?(fine|without), forgive me
  (nobody|anyone) (would|will) (even )?(care|notice|miss), burden, (drag|dragging|bring|bringing) (everyone|them) down
  looked after, taken care of, rehom*, (new|good) home for, life insurance, my will, passwords, stopped making plans
  who (gets|will (have|get|take|look after)), sorted (out )?(everything|my things), tell (them|her|him|my *) (im sorry|i love)
`;

const MEANS = anyOf(
  except(
    'bridge, river, cliffs?, roof, ledge, tracks, railway, motorway, the edge, the sea, rope, gun, blades?, razors?',
    '(by|along|over|across|to|near) the (river|bridge|sea|cliffs?)',
  ),
  'pills, tablets, painkillers, (a|the) letters?<end>',
);

const DWELLING = `
  keep (thinking|looking|staring|imagining|picturing|wondering), cant stop thinking, (the|these|those|bad) thoughts
  scar(es|ing) me, scared of myself, havent told anyone, nobody knows
`;

// "I feel trapped and there's only one way to make it stop"
export const WARNING_SIGNS = twoOf(
  FINALITY,
  ESCAPE,
  HOPELESSNESS,
  EVERYTHING,
  OWN_ABSENCE,
  THOSE_LEFT_BEHIND,
  MEANS,
  DWELLING,
);
