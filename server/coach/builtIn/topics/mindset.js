import { gap, near } from '../../../../utils/coach/safety/wording.js';

const TAKE_ON =
  '(start|add|begin|take up|pick up|track|do|try|learn|tackle|take on|throw in|build|work on|quit)(ing|ting|ning)?';
const OTHER_HABIT =
  '(gym|journal\\w*|meditat\\w+|yoga|running|reading|diet|dieting|cold showers?|stretching|exercise|spanish|french|language|piano|guitar|lifting|weights|coding|swimming|sugar)';

/** Beliefs and plans to be steered, whatever else the message mentions. */
export const BELIEF_TOPICS = [
  {
    phrases: [
      `(so many|too many|lots of|loads of|a lot of|list of|million|dozen|bunch of|several) (\\w+ )?(things|habits|goals|stuff|areas|resolutions)${gap(3)}(want|fix|change|improve|work on|start|need|build)`,
      `(which|what) (habit|one)${gap(4)}(first|start|pick|choose|focus|next)|(choose|pick|decide|prioriti[sz]e) (between|which|just one|one|a habit|the right)|how (do|should) i (choose|pick|prioriti[sz]e)(?! (it |this |myself )?(back )?up)`,
      `(fix|change|overhaul|transform|reinvent|sort out|improve) (my (whole |entire )?life|everything|myself)|turn my life around|wrong habit|(switch|swap|change) (to (a different|another) )?habits?`,
    ],
    opener: 'Wanting to change a lot is a good sign, and it works best one thing at a time.',
    steps: ['choose-one', 'one-habit'],
  },
  {
    phrases: [
      '(track|do|start) (two|three|four|five|[2-9]) (new )?things|along with (this|it)|(another|second|2nd|third|extra|more|other|multiple|several|two|three|four|five|ten|[2-9]|10|few|many|(a|some) new) (new |more |other )?habits?(?! (take|stick|form))|(only|just) one habit|(only|just) (have|track|do) one|more than one|one (habit )?at a time',
      `(also|as well as)${gap(3)}(?<!(i|to) do )(start|add|begin|take up|pick up|track|learn|tackle)\\w*|(add|adding|take up|taking up|throw in|stack|stacking)${gap(3)}${OTHER_HABIT}`,
      `${TAKE_ON}${gap(8)}(as well|on top|alongside|all at once|at once|at the same time as)|${TAKE_ON}${gap(2)}${OTHER_HABIT} (too|(\\w+ ){0,4}${OTHER_HABIT})`,
      `${OTHER_HABIT}${gap(4)}${OTHER_HABIT}${gap(4)}${OTHER_HABIT}|75 hard|(whole|full) (new )?(morning )?routine|new me`,
    ],
    opener: "I like the ambition, and I'd spend it on one habit at a time.",
    steps: ['one-habit', 'choose-one', 'optional-extra'],
  },
  {
    phrases: [
      `(make|making) up (for|the)|make (it|them) up|catch(ing)? up|compensat\\w+|owe|pay (it )?back|(double|twice as much|extra)${gap(4)}(missed|skipped)|(missed|skipped)[\\w .]{0,60} (double|twice as much)`,
    ],
    opener: 'There is no need, and I would keep the minimum the same.',
    steps: ['no-catching-up', 'next-day-plan'],
  },
  {
    phrases: [
      '(21|twenty one|30|thirty|66|90) day(s| rule| thing| myth)?(?<=(takes?|true|after|in|said|says|heard|read|really|the|its|is it) (\\w+ )?\\w+ day\\w*( \\w+)?)|(three|3) weeks to',
      `how (long|many (more )?(days|weeks|months))${gap(5)}(until|till|til|before|takes?)|when (will|does|do|is)${gap(4)}(automatic|natural|easier|stick|habit|normal|effortless)`,
      'habits? (\\w+ )?takes?|to form|(weeks|months?|days) to (build|make|stick)|second nature|automatic\\w*|autopilot|(ever|does it|will it) get (any )?easier|(feel like|become|becomes) a (real )?habit',
    ],
    opener:
      'It varies a lot. One study found anything from 18 to 254 days, and around two months is typical, so there is no magic number.',
    steps: ['how-long', 'anchor'],
    fact: 'total',
  },
  {
    phrases: [
      '(even|actually|really) (doing|do|achieve) anything|too (small|little) to (matter|count)|cheat\\w*|cop ?out|fraud|kidding myself|fooling myself|gaming the|doesnt (really |even )?count|(really|even|still) count|(does|do|should)( \\w+){1,5} count|bare minimum',
      near(
        'minimum|so (little|small|tiny)|this (little|small|tiny)|(only|just) (did |do |doing )?(\\d+|one|two|five|ten) \\w+',
        'enough|pointless|point|silly|worth|stupid|guilty|fake|matter|difference|anything|anywhere|lazy|nothing|joke',
        6,
      ),
    ],
    opener: 'The minimum counts, fully. It is the part that keeps the habit alive on bad days.',
    steps: ['minimum-counts', 'optional-extra'],
    fact: 'total',
  },
  {
    phrases: [
      'in a jar|(each|every) time i (skip|miss) help|reward\\w*|punish\\w*|penalt\\w+|fin(e|ing) myself|treat(ing)? myself|treats|incentives?|brib\\w+|forfeits?|stakes|consequences?|bet|(pay|paying|donat\\w+|lose money)( \\w+){0,6} (miss|skip)|celebrat\\w+|gold stars?|stickers?',
    ],
    opener: 'Rewards tend to serve a habit better than penalties.',
    steps: ['reward', 'pair-with-pleasure', 'company'],
  },
  {
    phrases: [
      `(im|i feel|feel like|feeling|felt|am i|myself)${gap(4)}(useless|pathetic|failure|loser|worthless|hopeless|idiot|stupid|weak|lazy|mess|joke|rubbish|crap|shit|garbage|trash|disappointment|terrible|awful|broken)`,
      'hate myself|(whats|what is|something) wrong with me|ashamed|guilt|guilty|beat(ing)? myself up|(disappointed|angry|mad|annoyed|frustrated|disgusted) (in|at|with) myself|let myself down',
      'typical me|(quit|abandon|ruin) everything|cant even|i suck|i (always )?fail|ive failed|never (stick|finish|follow through)|cant (do|stick to|stick with) anything|not cut out',
    ],
    opener: 'That sounds heavy. Finding this hard says something about the setup, not about you.',
    steps: ['self-kindness', 'restart', 'count-total'],
    fact: 'total',
    strains: true,
  },
  {
    phrases: [
      near(
        'streak|chain',
        'broke|broken|break|breaking|lost|lose|losing|reset|ruined|ended|gone|died|zero|blew|pressure|obsess\\w+|anxious',
        5,
      ),
      'back (to|at) (zero|square one|0|day one)|(lost|lose|undone|ruined) (all )?(my|the|that) progress',
    ],
    opener: 'A streak is only a counter. The practice behind it stays with you.',
    steps: ['count-total', 'next-day-plan', 'restart'],
    fact: 'total',
  },
  {
    phrases: [
      `(turns?|turn(ed|ing)|becomes?|leads?) (in ?to |to )?(two|three|a (whole )?(week|month|fortnight)|weeks)|spiral\\w*|snowball\\w*|all or nothing|slippery slope`,
      `(if|when|once|whenever|every time|as soon as) i (miss|skip|slip)${gap(8)}(give up|stop|quit|whole|over|apart|never|write off|done)|write off the`,
    ],
    opener: 'One day off is harmless. The day after it is the one to plan for.',
    steps: ['next-day-plan', 'fallback-slot', 'count-total'],
  },
];

/** What goes on inside, which a named circumstance explains better when there is one. */
export const FEELING_TOPICS = [
  {
    phrases: [
      '(reminders?|notifications?|alarms?)( \\w+){0,5} (ignore|swipe|dismiss|work|help)\\w*|(ignor|swip|dismiss)\\w+( \\w+){0,3} (reminders?|notifications?|alarms?)',
    ],
    opener: 'A reminder only works when it arrives at a moment you can act.',
    steps: ['reminder', 'anchor', 'visible-cue'],
  },
  {
    tag: 'forgetting',
    phrases: [
      'enters? my (head|mind)|(dont|never) think (of|about) it|forg[eo]t\\w*(?! (it|about it) and)|remember\\w*|slip(s|ped|ping)? my mind|(occur to|cross my mind)|out of my (head|mind)|reali[sz]e (that )?i (havent|didnt|never)',
    ],
    opener: 'Forgetting means the habit has no cue yet, and that is easy to fix.',
    steps: ['anchor', 'visible-cue', 'reminder'],
  },
  {
    tag: 'boredom',
    phrases: [
      'day in day out|glaze|autopilot mode|bor(ed|ing|edom|es)|dull|stale|monoton\\w+|repetitive|tedious|rut|samey|same (old|thing)|going through the motions|novelty|lost (interest|the spark|its)|(sick|tired) of|fed up|meh',
      '(not|isnt|no|more|stopped being|used to be) (\\w+ )?(fun|interesting|exciting)|(mix|spice|switch) (it|things) up|keep it (fresh|interesting)',
    ],
    opener: 'Boredom often means the habit has become familiar, which is a kind of progress.',
    steps: ['variety', 'pair-with-pleasure', 'company'],
  },
  {
    tag: 'getting started',
    phrases: [
      'dread\\w*|procrastinat\\w+|(put|putting) (it |this )?off|sofa|couch|get(ting)? (started|going|out the door)|(bring|make|force|get|drag) myself|talk myself out|excuses|resistance|ill do it later|(leave|leaving) it (until|till|to)|avoiding',
      `once (im|i|ive)|${near('start|starting|begin|beginning|first step', 'hard|hardest|worst|problem|struggle|cant|battle|trouble', 4)}`,
    ],
    opener:
      'Starting is usually the hardest part, so make that the only thing you ask of yourself.',
    steps: ['first-step', 'prepare', 'before-sitting'],
    strains: true,
  },
  {
    tag: 'focus',
    phrases: [
      'focus|concentrat\\w+|distract\\w+|wander\\w*|restless|fidget\\w*|adhd|attention span|sit still|zon(e|ing) out|(mind|brain|thoughts) (\\w+ )?(rac\\w+|drift\\w*|wont)',
    ],
    opener: 'Attention drifts for everyone, and a distracted session still counts.',
    steps: ['focus-timer', 'phone-away', 'visible-cue'],
  },
  {
    phrases: [
      'perfectionis\\w+|perfect(ly)?|properly|not good enough|(im|am) (so |really )?(bad|no good|not good) at|doing it (wrong|right)|everything i \\w+ (is|sounds|looks)',
    ],
    opener: 'Showing up is the habit. Doing it well comes later, and comes from that.',
    steps: ['good-enough', 'minimum-counts', 'own-pace'],
  },
  {
    phrases: [
      '(no|any|not making|not seeing|dont see|cant see|slow|zero) (\\w+ )?(progress|results?|improvement|difference|benefits?)|plateau\\w*|not (getting (any )?(better|anywhere|fitter|faster)|improving)|getting nowhere|nothing (is |has )?chang\\w+|dont feel any',
    ],
    opener: 'Results run behind the practice, often by weeks, so a flat stretch is normal.',
    steps: ['notice-progress', 'variety', 'your-reason'],
    fact: 'total',
  },
  {
    phrases: [
      'compar(e|ing) myself|everyone else|other people|embarrass\\w+|self conscious|judg(e|ed|ing)|people (\\w+ )?(watching|staring|looking)|(better|further|faster) than me|ahead of me',
    ],
    opener: 'Most people feel that, and it fades as the habit becomes familiar.',
    steps: ['own-pace', 'notice-progress'],
  },
  {
    phrases: [
      near(
        'partner|husband|wife|boyfriend|girlfriend|family|(house|room|flat)mates?|friends|parents',
        'teas\\w+|mock\\w*|laugh\\w*|(un)?support\\w*|makes? fun|complain\\w*|silly|waste|selfish|moans?|annoyed',
        5,
      ),
    ],
    opener: 'It is harder without the people around you on side.',
    steps: ['ask-for-room', 'company'],
  },
  {
    phrases: [
      'accountab\\w+|buddy|on my own|by myself|alone|lonely|with (a|my) (friend|partner)|tell (people|anyone|someone|my friends)|join a',
    ],
    opener: 'A little company helps many people.',
    steps: ['company', 'reward'],
  },
  {
    phrases: [
      `overd(o|oing|id)|over ?commit\\w*|go (too hard|all in|all out|overboard)|fizzl\\w+|carried away|start (off )?strong|(always|usually)${gap(3)}(quit|give up|stop|drop off)${gap(2)}(after|around|by)`,
    ],
    opener: 'A big start and a fade is the usual pattern, and pacing is the way out.',
    steps: ['stop-early', 'next-day-plan', 'anchor'],
  },
  {
    phrases: [
      '(rest|cheat) days?|(a|one|take) days? off|(take|taking|need) a (\\w+ )?break|pause|(have|need) to (do it|be) (every|daily)|times a week|every other day|(ok|okay|fine|alright|can i) (to |if i )?(just )?(skip|miss)',
    ],
    opener: 'A day off will not undo the habit.',
    steps: ['rest-day', 'next-day-plan'],
  },
  {
    phrases: [
      '(give|giving) up|quit|quitting|pack it in|throw in the towel|(whats|what is|see) the point|why (even )?bother|why am i (even )?doing|worth it|pointless',
    ],
    opener: 'It is your call, and wanting to stop often means it has been asking too much.',
    steps: ['your-reason', 'shrink', 'choose-one'],
    fact: 'total',
    strains: true,
  },
  {
    phrases: [
      'chore|(hate|dislike|dont (enjoy|like)) (it|this|doing|\\w+ing)|enjoy it more|enjoyable',
    ],
    opener: 'A habit lasts longer when some part of it feels good straight away.',
    steps: ['pair-with-pleasure', 'variety', 'your-reason'],
  },
  {
    tag: 'low motivation',
    phrases: [
      '(un|de)?motivat\\w+|will ?power|disciplin\\w+|(dont|didnt|never|not) (really )?(feel|feeling) (like )?(it|doing)|feel like it|cant be (bothered|arsed|asked)|cba|not in the mood|(dont|didnt) want to( do it| today|$)|lazy|pep talk|cant face|mojo',
    ],
    opener: 'You do not need to feel motivated for something this small.',
    steps: ['action-first', 'first-step', 'your-reason'],
    strains: true,
  },
  {
    phrases: ['cravings?|urges?|bad habit|tempt\\w+'],
    opener: 'An urge rises and passes, and it passes faster with something else to do.',
    steps: ['replace', 'next-day-plan'],
  },
  {
    phrases: ['blank page|writers block|(out of|no) ideas|(dont|never) know what to (?!do\\b)\\w+'],
    opener: 'Deciding what to do can be harder than doing it.',
    steps: ['decide-next', 'good-enough'],
  },
];
