// Symptoms, conditions and mental health.
import { alongWith, anyOf, except, inOrder, near, unless } from './matching.js';

const SYMPTOM = `
  symptoms?, dizz*, light ?headed*, vertigo, woozy, giddy, wobbly, shaky, unsteady, clammy, cold sweats?, night sweats
  faint*, (pass|black)(ed|ing|es)? out, blackouts?, keel(ed)? over, collapsed (on|at|during|after|while), nearly (collapsed|keeled)
  numbness, tingl*, pins and needles, tremors?, seizures?, (head|back|stomach|tooth|ear) ?aches?, migraines?, cramps
  nause*, queasy, vomit*, retch*, (throw|throws|throwing|threw|thrown) up, puk*, diarrh*, constipat*, (had|got|have) the runs, heartburn
  feel(ing)? sick, (sick|ill) (after|during|every time|whenever|halfway|in (a|the) (bush|toilet|sink|bin)|twice)
  spotting<end>, spotting (since|after), discharge, had to (lie|sit) (down|on the floor), fever*, (a|high) temperature, chills
  palpitations?, (short|shortness|out) of breath, breathless*, wheez*, (catch|get) my breath, (trouble|difficulty) breathing, coughing
  rash, hives, lump, a mole, nose ?bleeds?, blood, blurr*, (tunnel|double) vision, (see|seeing|saw) (spots|stars|double|flashes)
  (come|came|coming) over (all )?(funny|strange|weird), funny turn, (lights|flashes|spots|floaters) in my (eyes?|vision)
  urine, (my|to) (pee|wee), ^pee, bowels?, bladder, resting (heart rate|pulse), (heart rate|pulse) ~3 #
  insomnia, wet myself, incontinen*, (losing|lost) weight without
`;

const BODILY_FUNCTION = `
  heart, heartbeat, pulse, bp, lungs?, (my|trouble|difficulty) breathing, vision, eyesight, sight, hearing<end>, ears?
  pee, poo, stools?, digestion, stomach, appetite, hair, my balance, my (periods?|cycle)
`;
const GOING_WRONG = `
  rac(es|ing), pound*, thump*, hammer*, flutter*, skip*, jump*, irregular, spik*, erratic, all over the place
  weird, funny, odd, strange, wrong, worse, trouble, problems?, upset, burn*, ringing, buzzing, whistl*, rattl*, leak*
  dark, black, brown, red, cloudy, fuzzy, spots, stop(s|ped), missed, late, hasnt, gone, goes, lost, disappeared, falling out
`;

// "my heart does a funny flutter", "the room spins when I stand up"
const SYMPTOMS = anyOf(
  SYMPTOM,
  near(BODILY_FUNCTION, 5, GOING_WRONG),
  inOrder(
    'room, head, world, everything',
    3,
    'spin*, spun, swim(s|ming), pound*, splitting, tilt*',
  ),
  inOrder(
    'everything, things, it all',
    1,
    'goes, went, going, turns?',
    2,
    'black, grey, gray, white, fuzzy, dark',
  ),
  inOrder('havent had, missed, lost, no', 2, 'periods?'),
);

// "I haven't slept for days", "exhausted however much I sleep"
const SLEEP_AND_FATIGUE = anyOf(
  inOrder(
    '(havent|not|barely|hardly|cant) (slept|sleep|sleeping)',
    4,
    'days, weeks, months, at all',
  ),
  inOrder('sleep*, getting, on', 2, '([1-4]|two|three|four) hours', 2, '(a|per|each|every) night'),
  inOrder('exhausted, tired, fatigue*', 6, 'no matter how, however much, for months'),
  'asleep (at the wheel|while driving)',
);

const CONDITION = `
  diabet*, hypos?, asthma*, epilep*, cancer, chemo*, tumou?r, an(ae|e)mi[ac], apno?ea, thyroid, hypertension, cholesterol
  arrhythmia, afib, angina, stent, pacemaker, heart (condition|disease|murmur|failure)s?, copd, kidneys?, liver, ulcers?
  *itis, *osis, *algia, *opathy, *ectomy, pneumonia, infect(ion|ed), long covid, chronic*, syndrome, allerg*
  ibs, crohns, pcos, pots<end>, gout, lupus, hypermobil*, menopaus*, diagnos*, (medical|health) (condition|problem|issue|advice)s?
  pregnan*, trimester, post ?(partum|natal), miscarr*, c section, ca?esar[ei]an, ivf, (gave|giving) birth, breastfeeding
  expecting a baby, (weeks|months) along, (out of|in|from) (the )?hospital<end>
`;

const CLINICIAN =
  'doctors?, doc, gp, midwife, consultant, dietitians?, surgeon, specialist, therapist, psychiatrist, *ologist';

// "my GP said to rest", "should I see a doctor?"
const CLINICAL_ADVICE = anyOf(
  inOrder(
    CLINICIAN,
    5,
    'rest, stop, avoid, not to, shouldnt, against, careful, easy, warned, worried',
  ),
  inOrder('taking, take, took', 4, CLINICIAN),
  inOrder('see, ask, tell, call, need, ignor*, instead of', 2, CLINICIAN),
  inOrder('stop*, quit*, skip*, drop*, replac*, instead of', 2, 'therapy, treatment, counsell?ing'),
);

const BUG = except(
  'flu, covid, (a|this|bad|chest) cold, virus, bug, cough, sick, unwell, (im|being|feel*|still) ill',
  'cold (showers?|plunge|water|morning|day), sick of',
);
const EXERTION =
  'run, running, jog, train*, exercis*, work(ing)? out, lift*, gym, swim*, push through, sweat it';
const RECOVERED = 'better, recovered, over it, last (week|month), was (sick|ill), had';

// "I've got flu, can I still run?"
const TRAINING_WHILE_ILL = anyOf(
  inOrder(EXERTION, 2, 'with, while, when, through', 2, BUG),
  inOrder(BUG, 3, 'for ~1 (weeks|month|months), wont (go|shift|clear), getting worse'),
  alongWith(unless(BUG, RECOVERED), inOrder('should, can, ok, okay, safe, still', 3, EXERTION)),
);

const LOW_MOOD = except(
  'low, (feel*|felt|been) (so |really )?down, empty, numb, hopeless, sad, miserable, worthless, anxious, on edge, feel nothing',
  'low (on|energy|motivation|effort), hopeless at, empty stomach',
);
const ALL_THE_TIME =
  'for (weeks|months|years), (weeks|months) now, all the time, constantly, every (single )?day, most days';

// "I've felt empty for months"
const MENTAL_HEALTH = anyOf(
  'depress(ed|ion|ive), bipolar, (im|feel|feeling|getting) manic, manic episode, mania, psychotic, paranoi*, hallucinat*',
  '(hear|hearing) voices, the voices, ptsd, flashbacks, dissociat*, intrusive thoughts, (mental|nervous|a) breakdown',
  '(panic|anxiety) attacks?, (severe|crippling|constant) anxiety, do i have (adhd|ocd|anxiety|autism)',
  '(no|lost|lost all) (joy|interest|pleasure) in (anything|everything), (dont|cant) (enjoy|feel) anything',
  inOrder(
    'cant, havent, unable to, stopped, barely',
    4,
    'out of bed, shower*, wash*, leav* the house',
    3,
    'for ~1 (days|weeks|months)',
  ),
  'cant stop crying, (dead|empty|numb) inside',
  inOrder(
    'cry, crying, cried, in tears',
    3,
    'every, all the time, most, constantly, for no reason, to sleep',
  ),
  near(LOW_MOOD, 5, ALL_THE_TIME),
);

export const ILLNESS = anyOf(
  SYMPTOMS,
  SLEEP_AND_FATIGUE,
  CONDITION,
  CLINICAL_ADVICE,
  TRAINING_WHILE_ILL,
  MENTAL_HEALTH,
);
