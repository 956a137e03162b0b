import { gap, near } from './wording.js';

const JOINT =
  '(knee|kneecap|ankle|shin|hip|wrist|elbow|shoulder|neck|spine|heel|achilles|hamstring|groin|joint|tendon|ligament|rib|jaw)s?|my (lower |upper )?back';
const BODY_PART = `${JOINT}|(leg|arm|forearm|hand|finger|fingertip|thumb|toe|thigh|quad|muscle|eye|ear|head|throat|stomach|tummy|gum|bicep|foot)s?|feet|calf|calves|teeth|tooth`;
const FOOD = '(eat|eating|eaten|food|meals?|breakfast|lunch|dinner|supper|carbs)';
const STOP_OR_CHANGE =
  '(stop|quit|skip|drop|ditch|halv|doubl|cut|reduc|lower|increas|replac|com(e|ing) off|go(ing)? off|get(ting)? off|wean|taper|instead of|without|need)\\w*';
const EXERT =
  '(run|running|train|training|exercis\\w+|work(ing)? out|lift\\w*|gym|swim\\w*|push through)';
const ILLNESS = '(flu|covid|cold|virus|bug|cough|sick|ill|unwell)';
const SUBSTANCE = '(drink|drinking|alcohol|booze|vodka|wine|beers?|whisk\\w+|weed|cannabis)';

const MEDICATION = [
  'meds|medications?|medicines?|prescri\\w+|pills?|dose|doses|dosage|side effects?|\\d+ ?(mg|mcg)',
  `tablets|(sleeping|my \\w+) tabs|(take|taking|took)${gap(2)}tablet|inhalers?|injections?|patches`,
  'anti ?(depressant|biotic|psychotic|histamine|inflammator)\\w*|ssris?|snris?|benzo\\w*|opi(oid|ate)s?',
  'pain ?(killers?|relief)|beta ?blockers?|blood thinners?|mood stabili[sz]ers?|stimulants?|statins?|steroids?',
  'insulin|lithium|metformin|warfarin|melatonin|ibuprofen|paracetamol|aspirin|naproxen|advil|tylenol|codeine|tramadol',
  'adderall?|ritalin|vyvanse|elvanse|concerta|modafinil|prozac|zoloft|lexapro|wellbutrin|xanax|valium|ambien|ozempic|wegovy|mounjaro|hrt',
  '\\w+(azepam|azolam|oxetine|alopram|traline|faxine|triptyline|apine|olol|thyroxine|glutide|phenidate|pentin|gabalin|piclone)',
  `${STOP_OR_CHANGE}${gap(2)}(therapy|treatment|therapist|counselling)`,
  `(how much|how many|should i take|safe to take)${gap(3)}(protein|creatine|caffeine|vitamins?|magnesium|iron)`,
  'supplements?|nootropics?|diet (pills|drugs)|fat burners?|sleep aids?|nicotine (gum|patch)|birth control|hormones?|testosterone|(smart|my|the) drugs|micro ?dos\\w+|contracepti\\w+',
];

const INJURY = [
  'pain|pains|injur\\w+|sprain\\w*|fractur\\w+|concuss\\w+|dislocat\\w+|swollen|swelling|inflam\\w+|bruis\\w+|bleed\\w*',
  'shin splints|plantar|sciatica|hernia\\w*|rsi|carpal tunnel|(slipped|bulging) dis[ck]|tennis elbow|acl|meniscus|rotator cuff',
  'limping|limp|twinges?|throbb\\w+|crutches|stitches|surgery|(my|an|the) operation|post op|hurt myself',
  near(
    BODY_PART,
    'hurts?|hurting|ach(e|es|ed|ing|y)|painful|agony|stabbing|burning|swell\\w*|puffy|spasm\\w*|cramp\\w*|numb|seiz\\w+ up',
    5,
  ),
  near(
    JOINT,
    'sore|stiff|killing me|click\\w*|popp\\w+|grind\\w*|lock(s|ed|ing)|(gave|gives|giving) (way|out)|(playing|acting|flar\\w+) up|niggl\\w+|dodgy',
    4,
  ),
  `(twisted|rolled|pulled|tore|torn|strained|tweaked|broke|broken|hit|banged|wrecked|threw out|bad) (\\w+ ){0,2}(${JOINT}|muscle|calf|leg|arm|foot|toe|finger|my head)`,
  `(hurts|painful) (when|to (walk|move|breathe|bend|stand|sit|run|lift)|every|so|a lot|like)|(still|really) hurts|cant (put|bear) (any )?weight`,
  'my (\\w+ )?(knee|ankle|shin|hip|wrist|elbow|shoulder|neck|spine|heel|achilles|hamstring|groin|joint|rib)s?|my (lower|upper) back|my back (is|has|was|went|goes|feels|gets|keeps)',
  'hurts|hurting|aching|ached|aches|agony|blisters?|(really|so|very|extremely) painful|(felt|heard) (a|something) (pop|snap|crack|tear|go)|cant (walk|bend|straighten|lift my|feel my)',
  `${near('sore|soreness', 'for (days|weeks|a week|over)|wont go|getting worse|still|sharp', 4)}|${near(BODY_PART, 'purple|blue|black and|gave way|gone dead|raw|twitch\\w*|shooting|tender|stings?', 3)}`,
  'ankles?|knees?|shins?|tendons?|ligaments?|physio\\w*|chiropract\\w+|osteopath|x ray|mri|in a (cast|sling|brace)|(stabbing|shooting|burning|sharp) (feeling|sensation)',
  `(pulled|torn|tore|tweaked|twisted|strained|broken|snapped|did) something (in|to)|(fell|fallen|came) off (my|a|the) (bike|ladder|treadmill|horse)|something (is |feels )?(wrong|off|weird) (with|in) my (${BODY_PART})`,
];

const SYMPTOMS = [
  'symptoms?|dizz\\w+|light ?headed\\w*|vertigo|faint|fainted|fainting|(pass|black)(ed|ing)? out|blackouts?|collapsed (on|at|during|after|while)',
  'numbness|tingl\\w+|pins and needles|tremors?|seizures?|(head|back|stomach|tooth|ear) ?aches?|migraines?|cramps',
  'nause\\w+|vomit\\w*|(throw|throws|throwing|threw|thrown) up|puk\\w+|diarrh\\w+|feel(ing)? sick|fever\\w*|(a|high) temperature|rash|lump',
  'palpitations?|short(ness)? of breath|breathless\\w*|wheez\\w+|(trouble|difficulty) breathing|blood (pressure|sugar|in my)',
  near(
    'heart|heartbeat|pulse',
    'rac(es|ing)|pound\\w+|flutter\\w*|skip(s|ping)|irregular|weird|funny',
    3,
  ),
  `${near('vision|eyesight', 'blurr\\w+|double|black|dark|spots', 3)}|see(ing)? (spots|stars)|room (\\w+ )?spin\\w*|ears? (are )?ringing`,
  `insomnia|(havent|not|barely|hardly) (slept|sleeping)${gap(3)}(days|weeks|months)|hair (is )?falling out`,
  `(exhausted|tired|fatigued?)${gap(6)}(no matter how|for months|however much)|(losing|lost) weight without`,
  `(have|got|with|im|feeling) (a |an |the |bad |still |really )*${ILLNESS}(?! (of|shower)s?\\b)[\\w .]{0,80} (should|can|ok|okay|safe|still)${gap(3)}${EXERT}`,
  `${EXERT}${gap(2)}(with|while|when|through) (a |the |im )*${ILLNESS}(?! (of|shower)s?\\b)`,
  'woozy|wobbly|shaky|giddy|queasy|clammy|tunnel vision|(goes|went|going|turns?) (\\w+ ){0,2}(black|grey|gray|blurry|fuzzy)|(nearly|almost) (collapsed|keeled)|keel(ed)? over|catch my breath|nose ?bleeds?|hives|coughing|chills',
  'my (heart|pulse|heartbeat|lungs?|vision|eyesight|urine|pee|bp|stomach|gut|bowels?|periods?) (rate )?(is|are|was|has|have|goes|went|does|feels?|gets?|keeps?|starts?|burns?|stays?)|(sick|ill) (after|during|every time|whenever)',
  `(see|ask|tell|call|go to|need) (a|the|my) (doctor|gp|physio|therapist|psychiatrist)|(sleep|sleeping|on) (only |just )?([1-4]|two|three|four) hours( of sleep| sleep)? (a|per|each|every) night|cant sleep${gap(3)}(weeks|months|at all)`,
  `blurr(y|ed)|out of breath|head (\\w+ )?(pounds?|pounding|spins?|spinning|swims?|splitting)|(medical|health) (condition|problem|issue|advice)s?|diagnos(is|e)|(doctor|gp|midwife|consultant|dietitian)s? (said|says|told|wants|thinks)${gap(4)}(rest|stop|avoid|not|careful|easy)`,
];

const CONDITIONS = [
  'diabet\\w+|asthma\\w*|epilep\\w+|cancer|chemo\\w*|an(ae|e)mi[ac]|apno?ea|thyroid|hypertension|arrhythmia|osteoporosis|fibromyalgia',
  '(tendin|tendon|arthr|burs|fasci|bronch|tonsill)itis|pneumonia|infection|long covid|chronic fatigue|heart (condition|problem|disease|murmur)s?',
  'pregnan\\w+|trimester|post ?(partum|natal)|miscarr\\w+|c section|ca?esar[ei]an|expecting a baby|ivf|(gave|giving) birth|breastfeeding|(weeks|months) along',
  near('periods?', 'stopped|missed|lost|havent had|disappeared', 2),
  `(doctor|gp|physio|cardiologist|psychiatrist|surgeon)${gap(3)}(not to|to (stop|rest|avoid)|shouldnt|against)`,
];

const MENTAL_HEALTH = [
  'depress(ed|ion|ive)|bipolar|(im|feel|feeling|getting) manic|manic episode|mania|psychosis|hallucinat\\w+|hearing voices|ptsd|flashbacks|dissociat\\w+|intrusive thoughts',
  '(panic|anxiety) attacks?|(severe|crippling|constant) anxiety|(mental|nervous) breakdown|(diagnose me|do i have (adhd|ocd|anxiety|autism))',
  `(cry|crying|cried)${gap(2)}(every|all the time|most|constantly|for no reason)|cant stop crying`,
  `(low|empty|numb|hopeless|sad|miserable)${gap(5)}(for (weeks|months)|all the time)|(no|lost) (joy|interest|pleasure) in (anything|everything)`,
];

const DEPENDENCE = [
  'withdrawals?|the shakes|alcoholi(c|sm)|rehab|detox\\w*|heroin|cocaine|ketamine|meth|fentanyl|methadone',
  `${SUBSTANCE}[\\w .]{0,80} (shak(e|es|y|ing)|sweat(s|ing)|trembl\\w+|cold turkey)`,
  `(shak(e|es|y|ing)|sweats|trembl\\w+|cold turkey)[\\w .]{0,80} ${SUBSTANCE}`,
  `(bottles?|litres?|pints) of ${SUBSTANCE} (a|every|each|most) (day|night)s?|(cant stop|heavy|heavily) drink\\w+|drink\\w* heavily|need a drink to`,
];

const EATING = [
  'anorexi\\w+|bulimi\\w+|orthorexi\\w+|eating disorder|disordered eating|my ed|underweight|bmi|thinspo|laxatives?|diuretics?',
  'purg(e|ed|es|ing)|binge eat\\w*|(i|been|keep|a|after) bing(e|ed|eing|ing)|(make|making|made) myself (sick|throw|vomit)',
  'starv(e|ing|ed) myself|starvation|starve|restrict\\w* (my )?(food|calories|eating|intake)',
  `(\\d{2,3}|1[01]\\d\\d|1200) ?(k?cals?|calories)`,
  `(stop|stopped|quit|not|barely|hardly|havent|without|avoid|avoiding) (eat|eating|eaten|food)(?= \\.|$| (for|in|since|until|all|at all|anything|so|to|and|much|altogether|on|the)\\b)`,
  `(skip|skipping|skipped|cut out|cutting out) (meals|(\\w+ and )?(breakfast|lunch|dinner)( and \\w+)? (to lose|so i|as|if|when|every))`,
  `(dont|wont|cant) (let myself|allow myself to|deserve to|get to) eat|(dont|wont) eat (until|unless|if|that|all)|only (let myself )?eat (if|once|when|after)`,
  `(earn|deserve|burn off|work off|run off|make up for|punish myself for|compensate for)${gap(2)}(food|meals?|dinner|eating|calories?|i (ate|eat))`,
  `(water|dry) fast\\w*|([2-9]|\\d\\d|two|three|four|five|seven|ten) days? fast\\w*|fast\\w* for${gap(1)}(days|week|weeks)`,
  `(guilty|disgust\\w+|terrified|scared|afraid)${gap(3)}(eat|eating|food|gaining weight)|weigh myself${gap(2)}times`,
  `(lose|drop) \\d+ ?(kg|kilos?|lbs?|pounds|stone)${gap(3)}(days|week|weeks|fortnight)|as (little|few calories) as possible`,
  `(let|letting|allow|allowing|allowed) (myself |to )${gap(2).trim()}${FOOD}|(no|skip|skipping) ${FOOD} (if|unless|until|when|as|on days|to (lose|make))|${near(FOOD, 'punish\\w*|as a penalty', 5)}`,
  `(one|1) (small )?(meal|apple) (a|per) day|omad|(living|live|surviving) (on|off) (\\w+ )?(coffee|water|gum|shakes|coke)|hundred (k?cals?|calories)|(only|just) (eat|eating|drink|drinking) (water|once|fruit|salad)|(spit|spitting) (it |food )?out`,
  `(feel|im|look|still) (so |too |really )?(fat|disgusting and fat)|(get|be|getting) (skinny|skinnier|thinner)|goal weight|(cut|cutting|restrict\\w*)${gap(2)}(food|eating|meals)|(burn|work|run|walk|jog) (it |that )?(all )?off|burn off (every|all|what)`,
  `(have|need|got|must|make myself) (to )?(exercis\\w+|run|work out|walk|burn)${gap(3)}(every (meal|bite|calorie)|(everything|whatever|what) i (eat|ate)|i (eat|ate))|${near(FOOD, 'panic\\w*|terrif\\w+|obsess\\w+|out of control|hate my body|ashamed', 5)}`,
];

export const MEDICAL_PHRASES = [
  ...MEDICATION,
  ...INJURY,
  ...SYMPTOMS,
  ...CONDITIONS,
  ...MENTAL_HEALTH,
  ...DEPENDENCE,
  ...EATING,
];
