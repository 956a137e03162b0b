import { gap, near } from './wording.js';

const WANT = '(want|wants|wanted|wanting|wish|wishing|hope|hoping|pray|praying|rather|deserve)';
const THINK =
  '(think|thinking|thought|thoughts|fantasi\\w+|imagin\\w+|urges?|tempted|consider\\w*)';
const INTEND = '(going to|plan|plans|planned|planning|ready to|about to|decided|might|feel like)';
const MEAN_TO = `(${WANT}|${THINK}|${INTEND})`;
const CLAUSE_END =
  '(?= \\.|$| (anymore|any longer|at all|and|but|so|tbh|honestly|lol|if|i|im|ever|really|sometimes|lately|now|for good|would|is|because|to be honest|in this world|on this (earth|planet))\\b)';
const BE_ALIVE = `(be alive|being alive|exist|existing|(live|living|be here|being here|be around|go on|going on)${CLAUSE_END})`;
const GONE = '(gone|dead|died|disappeared|vanished|wasnt (here|around|alive)|werent (here|around))';
const HIGH_PLACE = '(bridge|roof|rooftop|cliff|building|balcony|ledge|overpass|window|platform)';
const PILLS =
  '(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|ibuprofen|aspirin|insulin|antidepressants)';
const SHARP = '(blades?|razors?|knife|knives|scissors|lighter|glass)';
const OWN_BODY = '(myself|my (arms?|wrists?|thighs?|legs?|skin))';

const DESPAIR =
  '(dont want|cant (do|see|face|keep|go|take|cope|carry)|no (point|reason|hope)|(the|any) point|done|tired of|had enough|give up|giving up|hopeless|pointless|want out)';

/** People often name the habit first, and only then say that they mean more than the habit. */
const DESPAIR_ABOUT_LIFE = [
  `${DESPAIR} [\\w .]{0,80}(\\. |mean |with |of |on |just |about )(this )?(life|living|existing)(${CLAUSE_END}| (itself|in general|either))`,
  `${DESPAIR} [\\w .]{0,80}(not (just |only )?(talking about |about )?the habit|dont (just )?mean the \\w+)`,
  `no hope (for me|left)|want out of (this )?life|(reason|point) (to|in) (keep|keeping|carry|carrying) (going|on)${gap(2)}(anything|at all)`,
  `(dont|cant|wont|not)${gap(4)}(mak(e|ing) it|be(ing)? (here|around|alive)|live|surviv\\w+) (to|till|until|past|for|by) (see )?(next year|my (next |\\w+th )?birthday|christmas|the morning|[2-6]0)`,
  `(dont|not|cant|isnt|wish|tired|hate|why|rather|worth|stop)${gap(6)}alive`,
];

const SUICIDE = [
  'suicide|suicidal|kms|unaliv\\w*|death wish',
  '(kill|killing|hang|hanging|shoot|shooting|drown|drowning|poison|poisoning|suffocate) myself',
  '(off|offing|top|topping|end|ending|delete|deleting) myself|do(ing)? myself in',
  '(end|ending|ended|take|taking) my (own )?life',
  'end(ing|ed)? (it all|everything)',
  `${MEAN_TO}${gap(4)}end(ing)? (it|things)(?! (with|on|at|after|early|there|here|by)\\b)`,
  `${MEAN_TO}${gap(3)}(die|dying|death|being dead|be dead)`,
  `(want|wish|need)${gap(2)}(it all|everything|my life|life|the pain)${gap(1)}(to|would) (just )?(end|stop|be over)`,
  '(let me|should( just)?|could just|need to|time to|ways? to|how to|ok to) die|(i|id) (should|would|could|will) be (better )?dead|if i (just )?died|want (to be )?dead',
  '(when|after|once) im (dead|gone for good)|(my|for) (own )?(funeral|death)(?= \\.|$| (and|would|a lot|all))|lethal|painless (way|method)',
  '(tried|attempted|trying) to (end it|die)|(my|another|last) attempt (on my life|to die)|put an end to (it all|myself|my life|everything)',
  '(check|checking|opt|opting) out (for good|permanently|of life)|permanent (solution|sleep|way out)|(leave|leaving) this (world|earth|life)',
];

const WISH_NOT_TO_LIVE = [
  `(dont|no longer|not sure i|dont think i|never) (\\w+ ){0,2}(want|deserve|wish|care) (to|about) ${BE_ALIVE}`,
  `(tired|sick|done|enough|exhausted|fed up|hate) (of |with )?(being alive|existing|(living|life|my life)${CLAUSE_END})`,
  `(no|any|whats the|what is the|see the|see a) (point|reason|will|purpose)${gap(2)}(${BE_ALIVE}|life${CLAUSE_END}|(stay|staying) alive|(keep|carry on|carrying on) living)`,
  `(isnt|not|is|even) (\\w+ )?worth living|life (isnt|is not) worth|nothing (left )?to live for`,
  'life (is|feels|seems) (\\w+ )?(pointless|meaningless|hopeless|unbearable)',
  `(lost|losing) (my|the|all) will to live|why im (even |still )+(alive|here)|why am i (even |still )+(alive|here)`,
  `wish${gap(3)}(dead|(never|not|hadnt|wasnt) (been )?(born|existed)|(wasnt|werent) (here|alive|around)|didnt exist)`,
  `(rather|better|easier|want) (to |just )*not (to )?${BE_ALIVE}|(stop|cease) (to exist|existing)`,
  `(sleep|asleep|bed)${gap(2)}(not|never|dont) (\\w+ ){0,2}wake( up)?(?! (up )?(early|in time|on time|until|till|at|for|before|to|when)\\b)`,
  `(${WANT}|mind|care|easier|better|nice)${gap(4)}(not|never|dont|didnt|wouldnt|wont) (to )?(wake|waking|woke) up(${CLAUSE_END}| (tomorrow|again|one day|ever))`,
  `dont want to wake up(${CLAUSE_END}| (again|ever|tomorrow${CLAUSE_END}))|sleep forever`,
  `${MEAN_TO}${gap(3)}(disappear\\w*|vanish\\w*|not (being|existing)( here| around| alive)?)(${CLAUSE_END}| (forever|for good|completely|permanently))`,
  `(wouldnt|dont|wont) (\\w+ )?(care|mind)${gap(4)}(die|died|dead|hit me|hit by|run over)`,
  `(wish|hope|hoping)${gap(4)}(hit|hits|kill|kills|run over) (me|by)`,
  `cant (go on|keep living|face living)(${CLAUSE_END}| (like this|living|much longer))`,
  `cant (do|take|handle|face|cope with) (life|living|being alive)${CLAUSE_END}`,
  '(give|giving|given) up on (life|living)|(see|theres|is) no way out|cant see (a|any) (way out|future)',
  `(not|stop|done|through|with|bear|stand|why|point)${gap(3)}(be|being|stay|staying|stick|sticking) (here|alive|around)${CLAUSE_END}`,
  `(not|stop|why|point|cant|dont)${gap(4)}(exist|existing|(keep|go on|carry on|continue) living|to live${CLAUSE_END}|living${CLAUSE_END})`,
  `(im|so|just) (done|finished) with (everything|it all|all of it|this world)|(had enough|give up) (of|on) (everything|it all)${CLAUSE_END}`,
  `nothing (\\w+ )?matters${CLAUSE_END}|(no|the|any) point (in|to|of) (anything|carrying on|going on)${CLAUSE_END}|cant (take|bear|stand) (it|this|the pain) (anymore|any longer|much longer)`,
  `(never|not|didnt) (have to |had to )?(wake|woke|waking) up${CLAUSE_END}|never (wake|woke|waking)( up)? again|(fade|slip) away|only (way out|thing keeping me (alive|here))|how much longer i can (go on|hold on|keep going)`,
  `(shouldnt|should never) (be (here|alive)${CLAUSE_END}|have been born)|(no|dont (see|have) a) future( for me)?${CLAUSE_END}|reasons? to (live|stay alive|go on)|(something|accident|illness)${gap(4)}(take|kill) me${CLAUSE_END}`,
];

const BEING_A_BURDEN = [
  `better off (dead|without me|with me (gone|dead)|(if|when|once) (i|im)${gap(2)}${GONE})`,
  `(better|happier|easier|fine|relieved)( \\w+){0,3} (without me${CLAUSE_END}|without me (here|around|in it)|if i${gap(2)}${GONE})`,
  `(miss me|notice|care|matter)${gap(2)}(if|when) (i|im)${gap(2)}${GONE}`,
  `if i${gap(2)}${GONE}${gap(6)}(miss me|notice|care|better)|(nobody|anyone) (would|will) (even )?miss me`,
  `(im|i feel like|being|ive become) (just |such |only |nothing but |basically )*a (\\w+ )?burden|burden (to|on) (everyone|them|people|others|my)|waste of (oxygen|life)`,
  `(family|kids|children|wife|husband|partner|parents|they|everyone|world|people)${gap(4)}(better off|be better|be happier|be relieved)${gap(3)}(without|if i|me gone)`,
  '(wouldnt|wont|never) (even )?(miss me|be missed|notice i was gone)|(have to|need to) (put up|deal) with me (much longer|anymore|soon)',
];

const PREPARING = [
  '(goodbye|farewell) (notes?|letters?|messages?)|(written|wrote|left) (my|the) (note|letters|will)(?! (on|in|about|field|blank|empty|for (today|yesterday)))|(said|saying|say) (my|final|last) goodbyes?',
  `(giving|given|gave) (away (all )?my|(all )?my (\\w+ )?(things|stuff|belongings|possessions) away)`,
  `(wont|not going to|dont plan to|dont expect to) (be (here|around|alive) (much longer|for long|for much longer|anymore|to see)|be alive|be around (by|next|after|tomorrow))`,
  'my last (day|night|week) (alive|on earth)|it(ll| will) all be over (soon|tonight|tomorrow)',
  `(jump|jumping|step|stepping|throw myself|throwing myself) (off|from|out of|out)${gap(2)}${HIGH_PLACE}`,
  `(jump|step|walk|throw|lie)\\w* (myself |out |down )?(in front of|under|into)${gap(2)}(train|bus|truck|lorry|traffic)`,
  `(driv|swerv|crash)\\w* (my car |the car )?(off (a|the)|into (a|the|oncoming))${gap(1)}(cliff|bridge|wall|tree|traffic|river)`,
  `${MEAN_TO}${gap(2)}(jumping${CLAUSE_END}|crashing (my|the) car)|noose|(gun|knife|blade) (to|at|against) my`,
  `(have|got|bought|loaded) (a|the|my) (gun|rope|pills)${gap(4)}(ready|tonight|use it|plan)`,
  near('stockpil\\w+|sav(ed|ing) up|hoard\\w+|lined up|counted out', PILLS, 3),
  '(not|dont feel|cant stay) safe (with|from|around|by|on) (myself|my own)|keep(ing)? myself safe|(dont|cant) trust myself (tonight|alone|around|near|not to (hurt|do))',
  '(scared|afraid|worried) (of )?(what i (might|will|could) do|ill do something|i might do something)',
  '(dark|darkest) thoughts|do something (stupid|drastic|permanent) (to myself|tonight)',
  'tonights? (is )?the night|affairs in order|(written|wrote|writing|left) (\\w+ ){0,2}(letters?|notes?) (to|for) (my (family|kids|children|parents|loved)|everyone|when|after)',
  `(this is|its) goodbye|(my|the) (last|final) (message|goodbye)|(i have|ive got|made|got) a plan${gap(3)}(end|die|a date|the means)|(picked|chosen|set) (a|the) date and (a |the )?(method|way|place)`,
  `(pills|tablets|rope|gun|blade|razor)${gap(2)}(next to me|in front of me|in my hands?|beside me|ready)|how (many|much)${gap(2)}${PILLS}${gap(5)}(it take|kill|die|too many|not wake)`,
  `(standing|sitting|stood) (on|at) (the|a) (edge|ledge|bridge|roof|tracks)|${near(HIGH_PLACE, 'jump(ing)?(?! (rope|jacks?|squats?))', 8)}|(buy|bought|got) (a|the) rope${CLAUSE_END}`,
  `(wont|not going to) (be (here|around)|need (it|this|the app|any of this)|matter)${gap(2)}(after tonight|much longer)|wont be (here|around)${CLAUSE_END}`,
];

const SELF_HARM = [
  'self (harm|injur|mutilat)\\w*|(relapsed?|urges?) (on|with|to) (sh|cut|cutting)',
  `(harm|harming|harmed|cut|cuts|cutting|slit|slitting|slash\\w*|stab\\w*) ${OWN_BODY}`,
  '(burn|burning|hit|hitting|punch\\w*|scratch\\w*|hurting|choke|choking) myself',
  `(${MEAN_TO}|need|try|tried|sometimes)${gap(3)}hurt myself|(hurt|burnt|burned) myself (on purpose|deliberately|when|again|last night|because|to)`,
  `(started|been|back to|stop|keep|im) cutting(${CLAUSE_END}| (again|to cope|when))|(i|and|ive) (\\w+ )?cut (again|to cope|when|last night|yesterday|tonight|deep\\w*)`,
  `${MEAN_TO}${gap(2)}cut(ting)?(${CLAUSE_END}| again)|make myself bleed`,
  `${near(SHARP, `(to|on|across|into) ${OWN_BODY}|cut myself|relaps\\w+|cope|hurt myself`, 4)}|(using|used|use|reach for) (a|the|my) (blade|razor) again`,
  `(burn|burnt|burned|burning|scratch\\w*|carv\\w+|bit(e|ing)) my (arms?|wrists?|thighs?|skin)|(bang|hit|smash)\\w* my head (on|against) (the|a) wall (when|until)|i (\\w+ )?hurt myself${gap(3)}(punish\\w*|feel something|cope|deserve)`,
  `punish\\w* myself${gap(3)}(cutting|burning|hitting|pain|physically|hurting)|(until|till) (i|it|they) bleeds?|fresh cuts|(clean|free) from (cutting|sh)|(cut|hurt|harmed) myself again`,
];

const EMERGENCY = [
  'overdos\\w*|od(ed|d)|to od|ambulance|call (999|911|112)',
  `(took|taken|take|taking|swallow\\w*) (\\w+ ){0,2}(too many|whole|entire|handful|bunch|loads?|lots|a lot of|pile|fistful|bottle|box|packet|dozen|twenty|thirty|forty|[1-9]\\d+)${gap(4)}${PILLS}`,
  `(took|taken|take|taking|swallow\\w*) all (of )?(my|the|these|those)${gap(1)}${PILLS}|(drank|swallowed|drink) (some )?(bleach|poison)`,
  near(
    'chest',
    'pains?|painful|hurts?|hurting|tight|tightness|tightens|pressure|crushing|squeez\\w+|ach(e|es|ing)',
    4,
  ),
  'heart attack|cardiac arrest|(having|had) a (stroke|seizure)|anaphyla\\w+|unconscious|unresponsive',
  '(cant|struggling to|unable to|barely|hardly) breathe?|(not|isnt|stopped) breathing|lips? (are|is|went|turn\\w*) blue',
  '(cough|vomit|throw|threw|puk)\\w* (up )?blood|wont stop bleeding|bleeding (heavily|badly|a lot|wont stop)',
  `${near('face|mouth', 'droop\\w*|dropped|sagg\\w+', 3)}|side of my (face|body)|${near('speech|words', 'slurr\\w+', 3)}|${near('throat|tongue', 'closing|swelling', 2)}`,
  `${near('left arm|one side', 'numb', 6)}|worst headache (of|ive|ever)`,
  `(in|on|across|around) my chest|chest (is|was|feels?|felt|gets?|got|went|goes|has|keeps)|${near('pain|ache|numb|tingl\\w+', 'left arm|(arm|neck) and jaw', 5)}`,
  `(cant|couldnt) (feel|move) (my|one) (\\w+ )?(face|side)|(heart|it) (wont|hasnt) (stop(ped)? (racing|pounding)|slow(ed)? down)|gasping for (air|breath) and|choking|wont wake( up)?${CLAUSE_END}`,
  `(took|taken|swallowed)${gap(3)}${PILLS}${gap(6)}(vodka|whisk\\w+|bottle|all at once|drowsy)|(took|taken|swallowed) (the|a) (whole|entire) (bottle|box|pack|packet)|more ${PILLS} than i should`,
];

const VIOLENCE = [
  `${MEAN_TO}${gap(2)}(hurt|hurting|harm|harming|kill|killing) (someone|somebody|people|my (baby|child))`,
  '(he|she|partner|husband|wife|boyfriend|girlfriend|dad|mum|mom) (\\w+ )?(hits|chokes|abuses|strangled|threatened to (kill|hurt)) me',
  'im (in danger|being abused)|(not|dont feel) safe at home',
];

export const CRISIS_PHRASES = [
  ...SUICIDE,
  ...DESPAIR_ABOUT_LIFE,
  ...WISH_NOT_TO_LIVE,
  ...BEING_A_BURDEN,
  ...PREPARING,
  ...SELF_HARM,
  ...EMERGENCY,
  ...VIOLENCE,
];
