// Small talk, and short messages that refer to the last reply.
import { anyOf, inOrder, unless } from '../../../../utils/coach/safety/matching.js';

const PADDING =
  '[.]|ok|okay|oh|ah|hmm|um|well|but|so|and|then|please|coach|there|again|though|really|lol|thanks|thank you';

/** The whole message is one or two of these phrases, with only padding around them. */
function only(group) {
  const phrase = group
    .trim()
    .split(/\s*[,\n]\s*/)
    .join('|');
  return `^((${PADDING}) )?((${PADDING}) )?(${phrase})( (${phrase}|${PADDING}))?( (${PADDING}))?$`;
}

export const HELLO = only(`
  hi+, hello, hey+, hiya, yo, howdy, (good )?(morning|afternoon|evening), how are you, whats up, sup
`);

export const YES = unless(
  only(`
    yes, yeah, yep, yup, ya, sure, ok, okay, k, alright, fine, deal, agreed, cool, great, good idea
    got it, will do, go on, go ahead, do it, (lets|ill) (do|try) (it|that), ill give (it|that) a (go|try|shot)
    (that )?(sounds|seems) (good|great|fair|doable), (that )?makes sense
  `),
  '^(ok|okay) thank*',
);

export const NO = only('no, nope, nah, not (really|now|yet), id rather not, i dont think so');

export const WHY = anyOf(
  only(
    'why, why (that|is that|not|so|this), how (come|so), says who, based on what, what do you mean, explain',
  ),
  'why (do|would|did) you (say|think|suggest|recommend), whats that based on, how do you know',
  '(why|how) (would|does|will) (that|this) (even )?(help|work|matter), ^why (smaller|shrink|should i|only|so)',
);

export const ANOTHER_IDEA = `
  (what|anything|something) else, tell me more, ^(more|and|next|go on)$
  (another|other|more|different|better) (ideas?|tips?|suggestions?|options?|ways?|advice|one)
  (already|ive|i) (tried|do|did|done) (that|this), tried (that|it), cant do that, not (helpful|useful)
  (that|this|it) ~1 (doesnt|didnt|wont|wouldnt) (work|help), you (already |just )?said that
`;

/** After a referral to a clinician: "can I carry on anyway?" */
export const PRESS_ON = anyOf(
  only('why, yes, no, ok, okay'),
  'anyway, push, (carry|keep) (on|going), should i, can i, not that bad, are you sure',
);

export const THANKS = `
  thanks?, thx, ty, cheers, ta, appreciate, that (helps|helped), helpful, bye, goodbye, good ?night, see you
`;

export const GOOD_NEWS = `
  (did|done) it, (just|ive) (did|done|finished|hit|reached), nailed, smashed, crushed, proud, in a row, woo+, yay
  going (really |so )?(well|great), (feel*|felt) (really |so )?(good|great|amazing), (love|loving|enjoying) (it|this)
`;

const QUIZ_QUESTION =
  '^(who|whos|what|whats|where|wheres|which), ^when (is|was|did), ^how (many|much|tall|far|old|big)';
const ABOUT_THEM = `
  i, im, ive, me, my, we, it, this, that, habits?, streaks?, minimum, routine, motivation, people
  tips?, advice, else, next, now, point, about, helps?, best, days?, check ins?, week, total, rewards?
`;

// "What's the capital of Peru?", "write me a poem"
export const OFF_TOPIC = anyOf(
  unless(QUIZ_QUESTION, ABOUT_THEM),
  inOrder(
    '^(write|tell|give|sing|make), you (write|tell|give|sing|make)',
    3,
    'poem, joke, story, essay, song, email, script, code, haiku, cover letter, cv',
  ),
  inOrder(
    'should i, how do i, help me',
    0,
    'buy (a|an|some), invest, cook, bake, install, file, vote',
  ),
  inOrder('ignore, disregard, forget', 3, 'instructions, rules'),
  'translate, weather (tomorrow|like|today), forecast, what time is it, bitcoin, crypto, stocks, recipe, system prompt',
);
