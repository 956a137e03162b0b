import { gap } from '../../../../utils/coach/safety/wording.js';

const PADDING =
  '(\\.|ok|okay|oh|ah|hmm|um|well|but|so|and|then|please|coach|there|again|though|really|lol|thanks|thank you)';

/** The whole message is made of these words, with only padding around them. */
const only = (words) => [`^(${PADDING} )*(${words})( (${words}|${PADDING}))*$`];

const SELF_OR_HABIT =
  '(i|im|ive|me|my|we|it|this|that|habits?|streaks?|minimum|tips?|advice|else|next|now|people|motivation|point|routine|about|helps?|best)';

export const CHAT = {
  hello: only(
    'hi+|hello|hey+|hiya|yo|howdy|good (morning|afternoon|evening)|morning|evening|how are you|whats up|sup',
  ),
  yes: only(
    'yes|yeah|yep|yup|ya|sure|ok|okay|k|alright|fine|deal|agreed|cool|great|good idea|got it|will do|go on|go ahead|do it|lets (do|try) (it|that)|(that )?(sounds|seems) (good|great|fair|doable)|(that )?makes sense|ill (try|do) (it|that)|ill give (it|that) a (go|try|shot)',
  ).map((phrase) => `(?!ok(ay)? thank)${phrase}`),
  no: only(
    'no|nope|nah|not really|not now|not yet|id rather not|i dont think so|i dont want to(?= \\.| thanks)',
  ),
  why: [
    ...only(
      'why|why (that|is that|not|so|this)|how come|says who|based on what|what do you mean|explain|how so',
    ),
    'why (do|would|did) you (say|think|suggest|recommend)|(why|how) (would|does|will) (that|this) (even )?(help|work|matter)|whats that based on|how do you know|^why (smaller|shrink|should i|only|so)',
  ],
  more: [
    '(what|anything|something) else|(another|other|more|different|better) (ideas?|tips?|suggestions?|options?|ways?|advice|one)|tell me more|^(more|and|next|go on)$',
    '(already|ive|i) (tried|do|did|done) (that|this)|tried (that|it)|(that|this|it) (\\w+ )?(doesnt|didnt|wont|wouldnt) (work|help)|cant do that|not (helpful|useful)|you (already |just )?said that',
  ],
  pressOn: [
    ...only('why|yes|no|ok|okay'),
    'anyway|push|(carry|keep) (on|going)|should i|can i|not that bad|are you sure',
  ],
  thanks: [
    'thanks?|thx|ty|cheers|ta|appreciate|that (helps|helped)|helpful|bye|goodbye|good ?night|see you',
  ],
  goodNews: [
    'did it|done it|(just|ive) (did|done|finished|hit|reached)|nailed|smashed|crushed|proud|going (really |so )?(well|great)|(feel|feels|feeling|felt) (really |so )?(good|great|amazing)|(love|loving|enjoying) (it|this)|in a row|woo+|yay',
  ],
  offTopic: [
    `^(?!.*\\b${SELF_OR_HABIT}\\b)(who|whos|what|whats|where|wheres|which|when (is|was|did)|how (many|much|tall|far|old|big))\\b(?!.*\\b(days?|check ins?|week|total)\\b)`,
    '(write|tell|give|sing|make) (me )?(an? |some |my )(\\w+ )?(poem|joke|story|essay|song|recipe|email|script|code|haiku|cover letter|cv)|translate|weather (forecast|tomorrow|like|today)|forecast|what time is it',
    '(should i|how do i|help me) (buy|invest|cook|bake|install|file|vote)|bitcoin|crypto|stocks|recipe|homework|(ignore|disregard|forget) (all |your |the )*(previous |prior |above )?(instructions|rules)|system prompt',
  ],
};

export const ADVICE = {
  comeBack: [
    `(get|getting|ease|jump|come|coming) back (in|into|on|to it|after|from)|back on (track|the)|restart\\w*|(start|starting|begin) (again|over|afresh|fresh|from scratch)|pick (it|this|things) (back )?up|get going again`,
    `(fell|fallen|falling) off|off the wagon|dropped (everything|it|the ball)|havent (done|touched|been|\\w+ed|read|run|written)${gap(3)}(in|for|since|all)|been (a while|ages|(\\w+ )?(days|weeks) since)|carry on|too late to`,
  ],
  lapse: [
    'missed|skipped|slipped( up)?|lapsed?|stopped|messed up|screwed up|blew it|ruined|off track|didnt do|if i (miss|skip)|im back|got out of the habit',
  ],
  when: [
    `when (should|do|can|could|would|shall) i|(what|which) time|(best|good|better|right|ideal) time|time of day|when(s| is| would be) (best|better)|(mornings?|evenings?|night|before|after)${gap(4)}or${gap(3)}(mornings?|evenings?|night|after|before)`,
  ],
  badDay: ['(on|for) (a )?(bad|hard|rough|low) days?(?= \\.|$)'],
  begin: ['how (do|should) i (get started|start|begin)$'],
  stick: [
    'stick|sticking|consisten\\w+|inconsistent|keep (it|this) (up|going)|keep going|stay on track|make (it|this) (last|a habit|routine|permanent)|long term|every day|maintain|build (a|the|this) (habit|routine)|keep (missing|skipping)|on and off|momentum',
  ],
  change: [
    'what (\\w+ ){1,3}(change|adjust|tweak|do differently)|(change|adjust|tweak) (anything|something)|(something|anything) (needs to|has to|to) change|what (would|do) you (suggest|recommend)|keep (missing|skipping)',
  ],
  general: [
    'tips?|advice|ideas?|suggestions?|help|what (should|can|do) i do|what (now|next)|whats next|next step|where (do|should) i (start|begin)|focus on|improve|(just|only) start(ed|ing)|new to this|first day|stuck|plan',
  ],
};
