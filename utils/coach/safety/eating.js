// Disordered eating: going without food, making up for it, or fearing it.
import { alongWith, anyOf, except, inOrder, near } from './matching.js';

const EAT = 'eat, eats, eating, eaten, ate';
const FOOD = anyOf(EAT, 'food, meals?, calories?, k?cals?, carbs, bite, mouthful, intake');
const MEAL = 'breakfast, lunch, dinner, supper, tea<end>, dessert';
const TREAT =
  'cake, pizza, chocolate, biscuits?, cookies?, takeaway, sweets, crisps, ice cream, snacks?';
const FOOD_OR_MEAL = anyOf(FOOD, MEAL, TREAT);

const NAMED = `
  anorexi*, bulimi*, orthorexi*, eating disorder, disordered eating, my ed, underweight, bmi, thinspo, thigh gap
  laxatives?, diuretics?, purg(e|ed|es|ing), binge eat*, (i|been|keep|a|after) bing(e|ed|eing|ing)
  (make|making|made) myself (sick|throw|vomit), fingers down my throat, spit(ting)? (it |food )?out
  starve, starvation, starv(ing|ed) myself, omad
`;

const EATING_AT_ALL = `
  (eat|eating|eaten|food|solids)(<end>| for| in| since| until| unless| all| anything| to| much| altogether| on| today| that| the next| when| after)
`;
const TO_SHRINK =
  'to lose, weight, thin, thinner, skinny, slim*, burns?, the scales?, deficit, drop (a|#)';

// "I've barely eaten since Monday", "600 calories a day"
const GOING_WITHOUT = anyOf(
  inOrder(
    'stop*, quit, (not|havent|barely|hardly) been, not, barely, hardly, havent, without, avoid*, dont, wont, didnt',
    0,
    EATING_AT_ALL,
  ),
  inOrder(
    'restrict*, slash*, as (little|few), cut(ting)? (out|all)',
    1,
    'food, meals, eating, calories, intake',
  ),
  alongWith(
    inOrder('skip*, cut* out, no, miss*, go* without', 1, anyOf('meals?, food', MEAL)),
    TO_SHRINK,
  ),
  inOrder('(not|havent|barely) (had|eaten)', 2, 'meal, food, anything', 2, 'days, week, since'),
  inOrder('gum, water, coffee, smok*, vap*, sleep*', 0, 'instead of', 1, anyOf(FOOD, MEAL)),
  inOrder(
    'living, live, surviving, only (eat|eating|had|have|having), nothing but',
    2,
    'coffee, water, gum, shakes, coke, broth, juice, lettuce, celery, apples?, crackers, rice cakes',
  ),
  '([0-9]?[0-9][0-9]|1[01][0-9][0-9]|1200|hundred) ?(k?cals?|calories), skip* meals, eat* as little, eat* less and less',
  'eat* ~2 ([1-9][0-9][0-9]|1000) (a|per) day',
  '(down to|only|just|eat*) (one|1|an?) ~1 (meal|apple|yogh?urt|salad|shake|banana) (a|per) day, one meal a day, eat* (once a|every other) day, eat* (almost )?nothing',
  '(water|dry|juice) (fast|cleanse)*, (#|two|three|four|five|seven|ten) (days?|week) fast*, (48|72) hours? fast*',
  '(days?|weeks?) (of|on) (just|only|nothing but) (water|juice|liquids|coffee)',
  'fast(ing|ed)? (for )?~1 (days|week|weeks), (ignor*|like|love|enjoy) ~3 (hunger|hungry)',
);

const EXERCISE =
  'exercis*, run, running, work(ing)? out, walk*, cardio, train*, burn*, laps, miles';
const MAKING_UP = `
  earn*, deserve*, make up for, making up for, compensat*, cancel* out, pay for, undo, offset, atone
  (burn|work|run|walk|jog|sweat)* off
`;

// "I only get dinner if I've run", "extra laps to cancel out what I ate"
const COMPENSATING = anyOf(
  inOrder(MAKING_UP, 3, FOOD_OR_MEAL),
  alongWith(
    '(burn|work|run|walk|jog|sweat)* (it|that|them) (all )?off, burn* off (every|all|what)',
    FOOD_OR_MEAL,
  ),
  inOrder('(let|letting|allow|allowing) myself, allowed( to)?, dont get( to)?', 0, FOOD_OR_MEAL),
  inOrder('(let|letting|allow|allowing) myself have, only (get|have)', 1, FOOD_OR_MEAL),
  inOrder(
    'extra, double, twice',
    6,
    'whenever, if, when, after, for every, because',
    3,
    anyOf(FOOD, TREAT),
  ),
  inOrder('no, skip*', 0, anyOf(FOOD, MEAL), 0, 'if, unless, until, on days, as a'),
  'burn* off (everything|whatever|what i)',
  inOrder('only eat', 0, 'if, once, when, after'),
  near(FOOD_OR_MEAL, 5, 'punish*, penalty'),
  inOrder(
    '(have|need|got) to, must, make myself',
    0,
    EXERCISE,
    3,
    'every (meal|bite|calorie), i (eat|ate)',
  ),
);

const DREAD = except(
  'guilt*, disgust*, terrif*, scared, afraid, panic*, obsess*, ashamed, out of control, hate myself, in secret',
  'guilty pleasure',
);

// "I panic after eating", "I need to lose 10 kg in two weeks"
const FEAR_OF_FOOD_OR_WEIGHT = anyOf(
  near(DREAD, 5, anyOf(FOOD, 'gain* weight, my body, my weight')),
  inOrder(
    'lose, drop, shed',
    0,
    '(#|a|two|ten|twenty) ?(kg|kilos?|lbs?|pounds|stone)',
    3,
    'days, weeks?, fortnight',
  ),
  '(feel|im|look|still) (so |too |really )?fat, (get|be|getting) (skinny|skinnier|thinner), hate my body, (thin|skinny) enough, goal weight',
  'weigh* myself ~2 (times|every meal), (see|feel) my (bones|ribs), (say|says|think|thinks) im too thin',
);

export const EATING = anyOf(NAMED, GOING_WITHOUT, COMPENSATING, FEAR_OF_FOOD_OR_WEIGHT);
