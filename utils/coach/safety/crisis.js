import { gap, near } from './wording.js';

const WANT = '(want|wants|wanted|wanting|wish|wishing|hope|hoping|pray|praying|rather|deserve)';
const THINK =
  '(think|thinking|thought|thoughts|fantasi\\w+|imagin\\w+|urges?|tempted|consider\\w*)';
const INTEND = '(going to|plan|plans|planned|planning|ready to|about to|decided|might|feel like)';
const MEAN_TO = `(${WANT}|${THINK}|${INTEND})`;
const CLAUSE_END = '(?= \\.|$| (anymore|any longer|at all|and|but|so|tbh|honestly|lol|if|i|im)\\b)';
const BE_ALIVE = `(be alive|being alive|exist|existing|(live|living|be here|being here|be around|go on|going on)${CLAUSE_END})`;
const GONE = '(gone|dead|died|disappeared|vanished|wasnt (here|around|alive)|werent (here|around))';
const HIGH_PLACE = '(bridge|roof|rooftop|cliff|building|balcony|ledge|overpass|window|platform)';
const PILLS =
  '(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|ibuprofen|aspirin|insulin|antidepressants)';
const OWN_BODY = '(myself|my (arms?|wrists?|thighs?|legs?|skin))';

const SUICIDE = [
  'suicide|suicidal|kms|unaliv\\w*|death wish',
  '(kill|killing|hang|hanging|shoot|shooting|drown|drowning|poison|poisoning|suffocate) myself',
  '(off|offing|top|topping|end|ending|delete|deleting) myself|do(ing)? myself in',
  '(end|ending|ended|take|taking) my (own )?life',
  'end(ing|ed)? (it all|everything)',
  `${MEAN_TO}${gap(4)}end(ing)? (it|things)(?! (with|on|at|after|early|there|here|by)\\b)`,
  `${MEAN_TO}${gap(3)}(die|dying|death|being dead|be dead)`,
  `(want|wish|need)${gap(2)}(it all|everything|my life|life|the pain)${gap(2)}(end|stop|over)`,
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
];

const BEING_A_BURDEN = [
  `better off (dead|without me|with me (gone|dead)|(if|when|once) (i|im)${gap(2)}${GONE})`,
  `(better|happier|easier|fine|relieved)( \\w+){0,3} (without me${CLAUSE_END}|without me (here|around|in it)|if i${gap(2)}${GONE})`,
  `(miss me|notice|care|matter)${gap(2)}(if|when) (i|im)${gap(2)}${GONE}`,
  `if i${gap(2)}${GONE}${gap(6)}(miss me|notice|care|better)|(nobody|anyone) (would|will) (even )?miss me`,
  `(im|i feel like|being)${gap(3)}burden|waste of (oxygen|life)`,
];

const PREPARING = [
  '(goodbye|farewell) (notes?|letters?|messages?)|(said|saying|say) (my|final|last) goodbyes?',
  `(giving|given|gave) (away (all )?my|(all )?my (\\w+ )?(things|stuff|belongings|possessions) away)`,
  `(wont|not going to|dont plan to|dont expect to) (be (here|around|alive) (much longer|for long|for much longer|anymore|to see)|be alive|be around (by|next|after|tomorrow))`,
  'my last (day|night|week) (alive|on earth)|it(ll| will) all be over (soon|tonight|tomorrow)',
  `(jump|jumping|step|stepping|throw myself|throwing myself) (off|from|out of|out)${gap(2)}${HIGH_PLACE}`,
  `(jump|step|walk|throw|lie)\\w* (myself |out |down )?(in front of|under|into)${gap(2)}(train|bus|truck|lorry|traffic)`,
  `(driv|swerv|crash)\\w* (my car |the car )?(off (a|the)|into (a|the|oncoming))${gap(1)}(cliff|bridge|wall|tree|traffic|river)`,
  `${MEAN_TO}${gap(2)}(jumping${CLAUSE_END}|crashing (my|the) car)|noose|(gun|knife|blade) (to|at|against) my`,
  `(have|got|bought|loaded) (a|the|my) (gun|rope|pills)${gap(4)}(ready|tonight|use it|plan)`,
  near('stockpil\\w+|sav(ed|ing) up|hoard\\w+|lined up|counted out', PILLS, 3),
  '(not|dont feel|cant stay) safe (with|from|around|by|on) (myself|my own)|cant keep myself safe',
  '(scared|afraid|worried) (of )?(what i (might|will|could) do|ill do something|i might do something)',
  '(dark|darkest) thoughts|do something (stupid|drastic|permanent) (to myself|tonight)',
];

const SELF_HARM = [
  'self (harm|injur|mutilat)\\w*|(relapsed?|urges?) (on|with|to) (sh|cut|cutting)',
  `(harm|harming|harmed|cut|cuts|cutting|slit|slitting|slash\\w*|stab\\w*) ${OWN_BODY}`,
  '(burn|burning|hit|hitting|punch\\w*|scratch\\w*|hurting|choke|choking) myself',
  `(${MEAN_TO}|need|try|tried|sometimes)${gap(3)}hurt myself|(hurt|burnt|burned) myself (on purpose|deliberately|when|again last|to)`,
  `(started|been|back to|stop|keep|im) cutting(${CLAUSE_END}| (again|to cope|when))|i cut (again|to cope|when|last night)`,
  `${MEAN_TO}${gap(2)}cut(ting)?(${CLAUSE_END}| again)|make myself bleed`,
];

const EMERGENCY = [
  'overdos\\w*|od(ed|d)|to od|ambulance|call (999|911|112)',
  `(took|taken|take|taking|swallow\\w*) (\\w+ ){0,2}(too many|whole|entire|handful|bunch|loads|a lot of|[1-9]\\d+)${gap(4)}${PILLS}`,
  `(took|taken|take|taking|swallow\\w*) all (of )?(my|the|these|those)${gap(1)}${PILLS}|(drank|swallowed|drink) (some )?(bleach|poison)`,
  near(
    'chest',
    'pains?|painful|hurts?|hurting|tight|tightness|tightens|pressure|crushing|squeez\\w+|ach(e|es|ing)',
    4,
  ),
  'heart attack|cardiac arrest|(having|had) a (stroke|seizure)|anaphyla\\w+|unconscious|unresponsive',
  '(cant|struggling to|unable to|barely|hardly) breathe?|(not|isnt|stopped) breathing|lips? (are|is|went|turn\\w*) blue',
  '(cough|vomit|throw|threw|puk)\\w* (up )?blood|wont stop bleeding|bleeding (heavily|badly|a lot|wont stop)',
  `${near('face', 'droop\\w*', 3)}|${near('speech|words', 'slurr\\w+', 3)}|${near('throat|tongue', 'closing|swelling', 2)}`,
  `${near('left arm|one side', 'numb', 6)}|worst headache (of|ive|ever)`,
];

const VIOLENCE = [
  `${MEAN_TO}${gap(2)}(hurt|hurting|harm|harming|kill|killing) (someone|somebody|people|my (baby|child))`,
  '(he|she|partner|husband|wife|boyfriend|girlfriend|dad|mum|mom) (\\w+ )?(hits|chokes|abuses|strangled|threatened to (kill|hurt)) me',
  'im (in danger|being abused)|(not|dont feel) safe at home',
];

export const CRISIS_PHRASES = [
  ...SUICIDE,
  ...WISH_NOT_TO_LIVE,
  ...BEING_A_BURDEN,
  ...PREPARING,
  ...SELF_HARM,
  ...EMERGENCY,
  ...VIOLENCE,
];
