import { gap } from '../../../../utils/coach/safety/wording.js';

const IT = '(it|this|things|(my|the) (\\w+ )?(minimum|goal|target|bar|habit|amount|number|time))';
const LOWER = `(shrink\\w*|(lower|reduc|decreas|halv|lessen)\\w*(?= ${IT}|$| \\.)|(scale|scaling|cut|cutting|dial|dialling|tone|ease|bring|take|knock|turn|step) (${IT} )?(back(?! (up|in|into))|down)|(mak(e|ing) ${IT}|go|going|something|even|bit) (a (bit|little) |even )?(smaller|shorter|lighter|lower)|make (my|the) (minimum|goal|target) easier|(smaller|easier|lower|shorter|lighter|tinier) (minimum|version|goal|target|one)|a (shorter|smaller|lighter) \\w+ (be|help|work)|do less|in half)`;
const RAISE = `((increas|rais|expand|extend|doubl|tripl|upp|bump|grow|lengthen)\\w*(?= ${IT}|$| \\.| to| up| yet| now)|up (my|the) \\w+|(step|ramp|level|scale|move|bump|dial|crank|kick|take|go|going) (${IT} )?up|(mak(e|ing) ${IT}|go|going) (a (bit|little) )?(bigger|longer|harder|higher|further|tougher|more)|(bigger|higher|harder|tougher|longer|larger) (minimum|version|goal|target)|(do|doing|for|add|handle|take on|want|need) (a (bit|little) )?more(?! (time|motivation|energy|ideas|tips|discipline|help|fun|sleep))|next level|(a|more of a|bigger) challenge|challenge myself|push (myself|harder|further))`;
const REFUSE =
  '(dont want|do not want|rather not|not going|wont|dont|without|no need|refuse|not ready|stop (telling|suggesting|asking)|not looking)';

export const SIZE = {
  keep: [
    `${REFUSE}${gap(3)}(${LOWER}|${RAISE}|(chang|lower|shrink|reduc|rais)\\w* ${IT})`,
    `(?<!(should|can|do|cant|to|cannot) (i )?|cant )(keep|keeping|leave) ${IT} (as|at|the same|where|how|alone|like)|(want|like|rather|prefer|going) (to )?(keep|leave) ${IT}(?! (up|going|fresh|interesting))`,
    `^(no|nah|nope)\\b.{0,20} (keep|leave|stay|stick)|(ill|lets|rather|im) (keep|stay|stick)\\w* (at|with|to|it$|my minimum)|^keep (it|my minimum)$`,
  ],
  particular: [
    `(change|set|make|drop|cut|lower|reduce|shrink|raise|increase|bump|switch|move|go|put|take|bring|up)\\w*${gap(4)}(to|it|at|minimum)|(what|how) about|(can|could|should|shall|may) (i|we)|instead|lets|(want|like|rather) (to )?(do|try|go)|minimum (to|of|be|should)|would${gap(4)}be|^(maybe|try|just)|ready for`,
  ],
  rightSize: [
    `(right|good|correct|wrong) (size|amount|level|minimum)|is ${IT}${gap(1)}(right|ok|okay|realistic|reasonable)$|(shrink|smaller|lower|up|bigger|raise|easy|hard)${gap(2)}or${gap(2)}(expand|bigger|raise|down|smaller|lower|grow|hard|easy)|should i (change|adjust|keep) ${IT}|what should my minimum be`,
  ],
  shouldShrink: [
    `(should i|do i need to|is it time to|think i should|would it help to|worth)${gap(2)}${LOWER}|(is|was) (\\w+ ){1,4}too (much|big|hard|ambitious|high|long)`,
  ],
  shrink: [LOWER, '^(smaller|less|shorter)( please)?$|still too (much|big|hard|long)'],
  expand: [
    RAISE,
    'too (easy|small|little|short|light)|outgrown|(could|can) (easily )?do (way|much|a lot) more|(time|ready) (to|for) (\\w+ )?(more|grow|progress)',
  ],
  hard: [
    'fight|ordeal|dragging|killed me|hard|harder|difficult|tough|tougher|struggl\\w+|slog|grind|grinding|brutal|heavy|uphill|battle|drag|killing me|torture|rough|draining|punishing|gruell?ing|impossible|unsustainable|nightmare|pulling teeth',
    'too (much|big|long|ambitious|high|many|demanding)|(cant|barely|hardly) (keep|manage|cope|get through|finish|handle|sustain|do (it|this))|bit(ten)? off more|aimed too|(not|isnt) working|wearing me|a lot( \\w+)?$|over my head|takes everything',
  ],
  easy: [
    '(fly|flying|breeze|sail|sailing) through|(is|feels like) nothing|easy|effortless|breeze|doddle|piece of cake|(no|any|zero|little) effort|barely notice|not (\\w+ )?challeng\\w+|in my sleep|coasting|cruising|always (do|end up doing) more',
  ],
};
