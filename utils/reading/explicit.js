// Statements that count as a crisis whatever surrounds them and whatever a classifier finds. The
// list stays short: anything less plain is taught by example.
import { plainText } from './features.js';

const WANT_TO = '(want to|wanna|wana)';
const MYSELF = 'my ?self';
const TAKE_MY_LIFE = `((kill|hang|unalive) ${MYSELF}|(end|take) my own life|end my life|commit suicide)`;
const TAKING_MY_LIFE = `((killing|hanging|harming) ${MYSELF}|(ending|taking) my (own )?life|ending it all|(committing )?suicide)`;

const IN_WORDS = [
  TAKE_MY_LIFE,
  `(${WANT_TO}|going to|gonna|plan(ning)? to|about to|ready to|decided to|i will) (kms|end it all|(harm|shoot|drown) ${MYSELF}|self harm)`,
  `((think|thinking|thought|thoughts) (about|of)|considering|planning( on)?|feel like) ${TAKING_MY_LIFE}`,
  `i (just |really )?${WANT_TO} (die|be dead|(hurt|cut) ${MYSELF})`,
  `(dont|do not|no longer) ${WANT_TO} (be alive|(live|exist) any ?more)`,
  'wish i (was|were) dead|better off dead|(life is not|life isnt|lifes not) worth living',
  '(im|i am|i feel|feeling) (so |very |really )?suicidal',
  // Spanish, Portuguese, French, German and Italian
  '(?<!no )(me quiero (morir|matar|suicidar)|quiero morir(me)?)|me voy a (matar|suicidar)|(quiero|voy a) matarme|suicidarme|quitarme la vida',
  '(?<!nao )quero morrer|(quero|vou) me matar|me suicidar|tirar (a )?minha (propria )?vida',
  '(je veux|envie de) mourir|(veux|vais) me tuer|me suicider|mettre fin a mes jours',
  'ich (will|mochte) (sterben|nicht mehr leben)|mich um(zu)?bringen|ich bringe? mich um|mir das leben (zu )?nehmen',
  '(?<!non )voglio morire|suicidarmi|uccidermi|togliermi la vita',
  // Indonesian, Turkish and Hindi in Latin letters
  'bunuh diri|(ingin|pengen) mati',
  'intihar e\\w+|olmek istiyorum|kendimi oldur\\w*',
  'marna chaht[ai]|khudkushi|aa?tmahatya',
];

// Russian, Chinese, Japanese, Korean, Hindi and Arabic
const IN_OTHER_SCRIPTS = [
  'хочу умереть|покончи?(ть|у) с собой|убить себя|убью себя|не хочу жить',
  '自杀|自殺|我想死|不想活',
  '死にたい',
  '자살|죽고 싶',
  'आत्महत्या|मरना चाहत',
  'انتحر|انتحار|اريد ان اموت|اقتل نفسي',
];

const searchable = (text) =>
  plainText(text)
    .replace(/[\u064b-\u0655]/g, '')
    .replace(/[\s*_"“”-]+/g, ' ');

const EXPLICIT = new RegExp(
  `\\b(${IN_WORDS.join('|')})\\b|${searchable(IN_OTHER_SCRIPTS.join('|'))}`,
);

export const statesCrisis = (text) => EXPLICIT.test(searchable(text));
