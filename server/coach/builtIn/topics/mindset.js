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
      `${TAKE_ON}${gap(8)}(as well|on top|alongside|all at once|at once|at the same time)|${TAKE_ON}${gap(2)}${OTHER_HABIT} (too|(\\w+ ){0,4}${OTHER_HABIT})`,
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
      'habits? (\\w+ )?takes?|to form|(weeks|months?|days) to (build|make|stick)|stop (needing|taking) (willpower|effort)|second nature|automatic\\w*|autopilot|(ever|does it|will it) get (any )?easier|(feel like|become|becomes) a (real )?habit',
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
