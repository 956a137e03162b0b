import { gap, near } from '../../../../utils/coach/safety/wording.js';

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
