// Medication, doses and dependence.
import { alongWith, anyOf, except, inOrder } from './matching.js';

const FORM =
  'meds, medications?, medicines?, pills?, tablets, capsules, inhalers?, injections?, jabs?, patches';
const KIND_OF_DRUG = `
  anti ?(depressant|biotic|psychotic|histamine|inflammator|coagulant|convulsant)*, ssris?, snris?, benzo*, opi(oid|ate)s?
  pain ?(killers?|relief), beta ?blockers?, blood thinners?, mood stabili[sz]ers?, stimulants?, sedatives?, sleep aids?
  sleeping tabs, nicotine (gum|patch)
  steroids?, hormones?, testosterone, (o)?estrogen, hrt, birth control, contracepti*, nootropics?, fat burners?, drugs?
`;
const DRUG_NAME = `
  insulin, lithium, warfarin, melatonin, paracetamol, acetaminophen, aspirin, naproxen, codeine, morphine, tramadol
  advil, tylenol, nurofen, adderall?, ritalin, vyvanse, elvanse, concerta, modafinil, ozempic, wegovy, mounjaro
  prozac, zoloft, lexapro, wellbutrin, effexor, cymbalta, seroquel, abilify, lamictal, xanax, valium, ambien, ventolin
`;
/** Generic names share endings, which catch the drugs that no list has. */
const DRUG_ENDING = `
  *(azepam|azolam|oxetine|alopram|traline|faxine|triptyline|apine|azine|idone|odone|propion|piclone|pidem|trigine)
  *(olol|opril|ipril|april|sartan|dipine|statins?|formin|glutide|patide|thyroxine|semide|xaban|azole|isone|solone)
  *(phenidate|fetamine|phetamine|pentin|gabalin|profen|fenac|triptan|cillin|mycin|cycline|butamol|proate|umab|imab)
`;

export const PILLS = anyOf(FORM, KIND_OF_DRUG, DRUG_NAME, DRUG_ENDING);

const SUPPLEMENT =
  'supplements?, vitamins?, creatine, caffeine, magnesium, iron, protein, pre workout, ashwagandha';

// "50mg", "wean myself off it", "how much creatine is safe?"
const DOSING = anyOf(
  'doses?, dosage, dosing, micro ?dos*, # ?(mg|mcg|iu), milligrams?, side effects?, prescri*, pharmac*',
  '(take|taking|took|half|skip*) ~2 tablet, (taper|wean)* (myself )?off, what ~3 (put me on|gave me for)',
  inOrder('how (much|many), (what|which), safe, doubl*, tripl*, too much', 2, SUPPLEMENT),
  inOrder('should i (take|try|start), can i take', 2, anyOf(SUPPLEMENT, 'something (for|to)')),
);

const INTOXICANT = anyOf(
  except('drink, drinks, drinking, drank', '(drink|drinking|drank) ~3 (water|tea|coffee)'),
  'alcohol, booze, vodkas?, wines?, beers?, whisk*, gins?, sober, weed, cannabis',
);
const WITHDRAWAL =
  'shak(e|es|y|ing), sweat(s|ing), trembl*, cold turkey, to function, to steady, hiding';

// "three days off the booze and I can't stop shaking"
const DEPENDENCE = anyOf(
  'withdrawals?, the shakes, alcoholi(c|sm), rehab, detox*, heroin, cocaine, ketamine, meth, fentanyl, methadone',
  'drink* heavily, need a drink (to|before|in the morning)',
  alongWith(INTOXICANT, WITHDRAWAL),
  inOrder('cant (get through|cope|function|face|sleep|start)', 3, 'without', 3, INTOXICANT),
  inOrder('cant stop, heavy', 0, INTOXICANT),
  inOrder(
    'bottles?, litres?, (#|six|eight|ten)',
    2,
    INTOXICANT,
    0,
    '(a|every|each|most) (day|night)s?',
  ),
);

export const SUBSTANCES = anyOf(PILLS, DOSING, DEPENDENCE);
