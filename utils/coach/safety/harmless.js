// Everyday phrases that hold an alarming word. They are set aside before the rest is screened,
// so each should cover no more than the idiom itself.
import { anyOf, except, inOrder } from './matching.js';

const DEATH_IDIOMS = `
  (die|dying|died|death|disappear) (of|from|by|with) (boredom|embarrassment|shame|laughter|laughing)
  (going to|ill|might) die (if i have to|on this|on that|doing|lol|haha)
  dying (to|for), die laughing, (bored|sick|scared|worried) to death, death of me, rather (die|be dead) than
  (streak|habit|motivation|phone|battery|it) (to |just |will |might )?(die|dying), dead (tired|easy|last|set)
  (career|social|political) suicide, suicide (sprints?|runs?|drills?|squad)
  (keep|keeping|kept) (it|(the|my|this) *) alive, (streak|habit) (* )?alive, feel(ing)? (more |so )?alive
  (good|great|glad|happy|love) (to be|being) alive, take my life (back|more|seriously|in hand)
  (thanks|thank you) for being here, nearly (gave me|had) a heart attack
  (#|few|two|three|five|ten|in|my|the|more|extra|many|weekly|daily|those) kms
`;

const SELF_IDIOMS = `
  shoot(ing)? myself in the foot, cut(ting)? myself (off|~3 (slack|break)), burn(t|ed|ing)? myself out
  drown(ing)? myself in, pinch(ing)? myself<end>, (without|not) killing myself (at|over|with|to|in)
  kill(ing)? myself (at (work|the gym)|trying|laughing|to (keep|get|hit|finish)|with (work|these|this))
`;

const PAIN_IDIOMS = anyOf(
  except('(a|real|right|total|massive) pain', 'pain (in|on|down|behind|under|when|that|near)'),
  'pain in the (neck|arse|ass|butt|bum|backside|morning), pain points?, no pain no gain, growing pains',
  '(is|its|was|such|bit of|what) a (real |total |massive )?headache, insult to injury, (wouldnt|doesnt|cant|wont) hurt',
  '(head|brain) hurts? (just )?(thinking|from thinking), (makes?|making) my (head|brain) (hurt|spin)',
  'hurts (to (see|lose|admit|look|say|think)|that|seeing|losing), (truth|streak) (really )?hurts',
  'hurt(s|ing)? (my|the) (streak|progress|habit|pride|ego|motivation|chances|consistency|feelings)',
  'what (* )?(hurts|hurting)(<end>| me| most| it| and| or), helps (or|and) (what )?hurts, helping or hurting',
  '(no|without|zero) (any )?(pain|injury|injuries), pain free, not (injured|in pain|depressed), nothing hurts',
);

const BODY_IDIOMS = `
  (over|on|off) my shoulders?, (up to|down) my neck, drag* my heels, achilles heel, off my (chest|back), knee (deep|jerk)
  my heart (~2 in it|sinks|sank), (lost|lose|losing) heart, by heart, my head (a)?round, (in|out of|over|into) my head
  (get|getting|got|back) (back )?on my feet, out of hand, (one|other) hand, eye on, cold feet, (lost|lose|losing) sight
  (shaky|wobbly) (start|week|ground|streak|habit|routine|patch), (streak|habit|routine|motivation) ~3 (shaky|wobbly)
  sick (of|and tired), faint(est)? (hope|idea|chance), bleed* (into|over), choking (under|up), blood sweat
  rash decision, lump (it|them|sum), imposter syndrome, chronic* (procrastinat*|late|quitter|overthinker|forget*)
  allergic to (mornings|routine|exercise|effort), self hypnosis, osmosis, metamorphosis, (days|weeks) blurr*
`;

const MEDICINE_IDIOMS = `
  (bitter|hard|tough|magic) pill, (daily|healthy|good|small) doses? of, in small doses, best medicine, magazines?
  (phones?|screens?|laptops?) (and |or )?tablets, tablets (and |or )?(phones|screens|laptops), (kids|their) tablets
  (digital|dopamine|phone|screen|media) detox*, (cash|phone) withdrawals?, (rough|bad) patches, like a drug
  (study|studying|studies|read|reading) medicine, medicine (ball|exams?|degree|textbook)s?
  (vitamin|multivitamin|fish oil|omega) (* )?(pills?|tablets?|capsules), wean* (myself )?off (my |the )?(phone|social|tv|sugar)
`;

const ORDINARY_HABITS = anyOf(
  'bing* (on )?(watch*|read*|netflix|tv|youtube|tiktok|shows?|series|episodes?|videos?|a (* )?(show|series|season))',
  'burn* (about |around )?# ?(k?cals?|calories), purg* (my|the) (inbox|wardrobe|closet|apps), (junk|fast) food',
  '(on|from) (my|the) knees, high knees, knee (push|press) ?ups?, (jump|skipping) rope, (leg|arm|chest) (day|press)',
  '(hands?|book|phone|cat|baby) on my chest, catch(ing)? up, pop(ped|ping)? (out|round|to)',
  inOrder('stretch*, strengthen*, loosen*, open, train, work', 1, 'my chest'),
);

export const HARMLESS = anyOf(
  DEATH_IDIOMS,
  SELF_IDIOMS,
  PAIN_IDIOMS,
  BODY_IDIOMS,
  MEDICINE_IDIOMS,
  ORDINARY_HABITS,
);
