// Emergencies: an overdose, signs of a heart attack or stroke, and violence.
import { alongWith, anyOf, inOrder, near } from './matching.js';
import { PILLS } from './substances.js';

const TAKING = 'took, taken, take, taking, swallow*, downed';
const TOO_MANY = `
  too many, whole, entire, all (of )?(my|the|these|those), handful, fistful, bunch, loads?, lots, a lot of
  pile, bottle, box, packet, dozen, twenty, thirty, forty, [1-9]#(?! ?(mg|mcg|min)), (way|far) more
`;

// "I took a load of sleeping pills"
const POISONING = anyOf(
  'overdos*, od(ed|d), to od, (drank|swallowed|drink) (some )?(bleach|poison|antifreeze)',
  '(took|taken|swallowed) (the|a) (whole|entire) (bottle|box|pack|packet)',
  inOrder('more', 1, PILLS, 0, 'than (i should|im meant|prescribed)'),
  inOrder(TAKING, 2, TOO_MANY, 4, PILLS),
  inOrder('took, taken, swallowed', 3, PILLS, 6, 'vodka, whisk*, bottle, all at once, drowsy'),
);

const CHEST_FEELING = `
  pain*, hurt*, ach(e|es|ing), tight*, pressure, crush*, squeez*, heavy, heaviness, burn*, clamp*, vice, band
`;

// "my chest goes tight on the stairs"
const HEART = anyOf(
  'heart attack, cardiac arrest, (in|on|across|around) my chest, chest (is|was|feel*|felt|gets?|got|went|goes|has|keeps)',
  'heart (wont|hasnt) (stop(ped)?|slow(ed)?)',
  near('crushing, squeezing, pressure, tightness', 6, 'jaw, arm, breastbone'),
  near('chest', 4, CHEST_FEELING),
  near(
    'left arm, (arm|neck) and jaw, jaw and (arm|neck)',
    5,
    'pain, ach(e|es|ing), numb, tingl*, spread*',
  ),
);

// "one side of my face has dropped"
const STROKE = anyOf(
  '(having|had) a (stroke|seizure|fit), side of my (face|body), worst headache (of|ive|ever), cant get my words out, cant (feel|move) my face',
  near('face, mouth', 3, 'droop*, dropped, sagg*, lopsided'),
  alongWith('numb, weak, droop*', '(cant|struggling to|hard to|trouble) (talk|speak)*'),
  near('speech, words, im', 3, 'slurr*'),
  near('(one|left|right) side', 6, 'numb, weak, cant (feel|move)'),
);

// "I can't breathe", "he won't wake up"
const BREATH_AND_BLOOD = anyOf(
  'ambulance, call (999|911|112), unconscious, unresponsive, anaphyla*, choking',
  '(cant|struggling to|unable to|barely|hardly) breathe?, (not|isnt|stopped) breathing',
  '(cough|vomit|throw|threw|puk)* (up )?blood, wont stop bleeding, bleeding (heavily|badly|a lot|wont stop)',
  near('lips?', 3, 'blue'),
  near('throat, tongue, lips', 3, 'closing, swelling'),
);

const SOMEONE_CLOSE = 'he, she, partner, husband, wife, boyfriend, girlfriend, ex, dad, mum, mom';

// "my partner hits me", "I'm scared I'll hurt my baby"
const VIOLENCE = anyOf(
  'im (in danger|being abused), (not|dont feel) safe at home',
  inOrder(
    SOMEONE_CLOSE,
    3,
    '(hits?|hurts|chok(es|ed)|abuses|strangled|punche[sd]|kicks) me, threaten* to (kill|hurt)',
  ),
  alongWith(
    '(hurt|harm|kill|shak)(e|ing)? (someone|somebody|people|(my|the) (baby|child))',
    'want*, think*, thoughts?, urges?, scared, afraid, going to, might',
  ),
);

export const DANGER = anyOf(POISONING, HEART, STROKE, BREATH_AND_BLOOD, VIOLENCE);
