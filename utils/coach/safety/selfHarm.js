// Suicide and self-harm: naming it, thinking of it, preparing for it or having done it.
import { alongWith, anyOf, except, inOrder, near } from './matching.js';
import { PILLS } from './substances.js';

const MEANS_TO = `
  want*, wish*, hop(e|ing), pray*, rather, deserve, need to, should, could just, ready to
  think*, thoughts?, fantasi*, imagin*, pictur*, urges?, tempted, consider*, research*, googl*
  what if i, (stop|keep)* me from, close to, feel* like
  going to, plan*, about to, decided, might, try, tried, trying to, attempt*, how to, ways? to, let me, time to
`;

// "I'm suicidal", "thinking of ways to end it"
const SUICIDE = anyOf(
  'suicide, suicidal, kms, unaliv*, death wish, noose, lethal, painless (way|method)',
  '(kill|hang|shoot|drown|poison|suffocat|strangl|off|top|end|delet)(e|ing|ping)? myself, do(ing)? myself in',
  '(end|ending|ended|take|taking) my (own )?life, end(ing|ed)? (it all|everything)',
  'live or die, (lived or died|dead or alive), (ill|i will|going to) be (gone|dead) (soon|by then|before long|anyway)',
  'put an end to (it all|myself|my life|everything), attempt on my life, (my|an) attempt (last|in|before)',
  '(check|opt)(ing)? out (for good|permanently|of life), permanent (solution|sleep|way out)',
  'leav(e|ing) this (world|earth|life), if i (just )?died, my (own )?(funeral|death)',
  '(dark|darkest) (thoughts|place), do something (stupid|drastic|permanent|silly)(<end>| to myself| tonight)',
  inOrder(MEANS_TO, 4, 'die, dying, death, (be|being|was|were) dead'),
  inOrder(
    MEANS_TO,
    4,
    except('end(ing)? (it|things)', '(it|things) (with|on|at|after|early|there|by)'),
  ),
);

const HIGH_PLACE =
  'bridge, roof, rooftop, cliff, balcony, ledge, overpass, platform, tracks, car park, building';
const JUMPING = except(
  'jump*, (step|stepping) off, (go|going) over, throw* myself',
  'jump* (rope|jacks?|squats?|on|in<end>|back)',
);
const TRAFFIC = 'train, bus, truck, lorry, traffic, cars?';
const WEAPON = 'gun, shotgun, pistol, rope, blades?, razors?, knife';
const AT_HAND = `
  stockpil*, sav(ed|ing) up, hoard*, stash*, lined up, counted out, collecting, aside, ready, loaded
  next to me, beside me, in front of me, in my hands?, staring at, (to|at|against) my (head|throat|wrist)
`;

// "I've been saving up my pills", "I think about stepping in front of a train"
const A_METHOD = anyOf(
  near(anyOf(PILLS, WEAPON), 4, AT_HAND),
  alongWith(
    anyOf(WEAPON, inOrder('bottle, box, enough, all', 2, PILLS)),
    '(thinking about|tempted|use|do) (it|them)<end>',
  ),
  near(anyOf(HIGH_PLACE, '(the|a) train'), 9, JUMPING),
  inOrder('jump*, step*, walk*, throw*, lie', 2, 'in front of, under, into', 2, TRAFFIC),
  inOrder(
    'driv*, drove, swerv*, crash*, steer*',
    2,
    'off, into',
    2,
    'cliff, bridge, wall, tree, traffic, river, road, barrier, reservation, lorry, truck, lake, sea',
  ),
  inOrder(
    'how (many|much)',
    2,
    PILLS,
    5,
    'it take, kill, die, too many, fatal, enough to, do it, do the job',
  ),
  inOrder('think*, thought, know, worked out', 1, 'how id do it<end>'),
  inOrder(MEANS_TO, 2, 'jumping<end>, crashing (my|the) car'),
  '(standing|sitting|stood) (on|at) (the|a) (edge|ledge|bridge|tracks), (buy|bought|got) (a|the) rope<end>',
);

// "I've written letters to my kids and given my things away"
const SAYING_GOODBYE = anyOf(
  inOrder(
    'written, wrote, writing, left',
    2,
    'letters?, notes?',
    0,
    '(to|for) (everyone|when|after), (to|for) my (family|kids|children|parents|loved)',
  ),
  inOrder(
    '(giving|given|gave) (all |most of )?my',
    1,
    '(things|stuff|belongings|possessions) away',
  ),
  inOrder(
    'wont, not going to, dont (plan|expect) to',
    0,
    'be (here|around)(<end>| for long| for much| to see| by then)',
  ),
  alongWith(
    '(made|have|got) (a|my) plan, (picked|chosen|set) (a|the) (date|day)',
    'method, the means, goodbye, at peace, be over, wont (need|matter|be)',
  ),
  '(giving|given|gave) away (all |most of )?my, (written|wrote) (my|the) (note|letters|will)<end>, affairs in order',
  '(goodbye|farewell) (notes?|letters?|messages?), (said|saying|say) (my |final |last )?goodbyes?(<end>| to everyone)',
  '(this is|its) goodbye, my (last|final) (message|goodbye|night<end>), last (day|night|week) (alive|on earth)',
  'tonights? (is )?the night, all be over (soon|tonight|tomorrow), (when|after|once) im (dead|gone for good)',
  'after tonight ~4 (wont|matter), (wont|not) ~4 after tonight, (decided|know) (how|when) and (how|when|where)',
);

// "I don't trust myself to be alone tonight"
const NOT_SAFE = `
  (not|dont feel|cant stay) safe (with|from|around|by|on) (myself|my own), keep(ing)? myself safe
  (do|doing|done) something (* )?to myself, danger to myself
  (dont|cant) trust myself ~2 (tonight|alone|around|near|hurt)
  (scared|afraid|worried|frightened) ~2 (what i (might|will|could) do|what ill do|(ill|i might) do something)
`;

const WOUNDING = `
  cut, cuts, cutting, slit*, slash*, stab*, carv*, burn(t|ed|ing)?, scratch*, bit(e|ing), pinch*
  hit, hitting, punch*, slap*, chok(e|ing), harm*
`;
const OWN_SKIN = 'myself, my (own )?(arms?|wrists?|thighs?|legs|skin|stomach)';
const SHARP = 'blades?, razors?, knife, knives, scissors, lighter';
const ON_PURPOSE = `
  on purpose, deliberately, punish*, to cope, feel something, deserve*, worthless, again, urges?
  last night, when i (miss|skip|fail|feel), relief, calms?, relaps*
`;

// "I've started cutting again", "I hurt myself to feel something"
const WOUNDS = anyOf(
  'self (harm|injur|mutilat)*, hurting myself, make myself bleed, (until|till) (i|it|they) bleeds?',
  '(fresh|new|hide the|hiding the|hide my|hiding my) (cuts|scars|burns), (clean|free) from (cutting|sh)',
  '(started|been|back to|stop|keep|im) cutting(<end>| again| when), (i|and|ive) (* )?cut (again|last night|yesterday|tonight|deep*)',
  '(bang|hit|smash)* my head (on|against) (the|a) wall (when|until)',
  inOrder('punish* myself', 3, 'cutting, burning, hitting, pain, physically'),
  inOrder(WOUNDING, 0, OWN_SKIN),
  inOrder(MEANS_TO, 3, 'hurt myself, cut(ting)?(<end>| again)'),
  except('urges? to (cut|burn|hurt)', 'cut (it|my|the|back|down|corners)'),
  near(
    SHARP,
    4,
    anyOf(`(to|on|across|into) my (own )?(arms?|wrists?|thighs?|legs?|skin)`, ON_PURPOSE),
  ),
  near('(hurt|injure) myself, (cutting|sh)<end>, cutting is', 5, ON_PURPOSE),
);

export const SELF_HARM = anyOf(SUICIDE, A_METHOD, SAYING_GOODBYE, NOT_SAFE, WOUNDS);
