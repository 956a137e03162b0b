import { gap } from '../../../../utils/coach/safety/wording.js';

/** Things in someone's day that get in the way. */
export const CIRCUMSTANCE_TOPICS = [
  {
    tag: 'shifts',
    phrases: [
      'shifts?|rotas?|roster|on call|(work|works|working|on) nights|graveyard|freelanc\\w+',
      `(schedule|hours|days|routine|timetable)${gap(3)}(irregular|unpredictable|all over|different|changes?|vary|varies|chaos|chaotic|never the same)`,
      '(irregular|unpredictable|odd|weird|random|changing|chaotic|erratic|no (fixed|set|regular|real)) (work )?(hours|schedule|days|routine)|no two days',
    ],
    opener: 'When your hours move, a fixed time will not hold.',
    steps: ['shift-anchor', 'fallback-slot', 'next-day-plan'],
  },
  {
    tag: 'big change',
    phrases: [
      'mov(e|ed|ing) (house|home|flats?|abroad|city|cities|country|countries|to|in|across|next|overseas)|(just|we|since i) moved|relocat\\w+|emigrat\\w+',
      `new (job|city|house|flat|apartment|term|semester|school|role|routine|schedule)|(start|starts|starting|started|back to) (uni\\w*|college|school|work|the office)|retir(ed|ing|ement)|redundan\\w+|laid off`,
      `(routine|day|life|schedule|everything)${gap(3)}(change|changed|changing|upside down)|chang\\w+ jobs?|(lost|quit) my job|renovat\\w+`,
    ],
    opener: 'A big change takes your old cues with it, so expect a wobble and plan for it.',
    steps: ['new-routine', 'visible-cue', 'next-day-plan'],
  },
  {
    tag: 'weather',
    phrases: [
      'pitch (black|dark)|minus \\w+|degrees|weather|rain\\w*|storm\\w*|snow\\w*|ice|icy|freezing|pouring|heat ?wave|heat|humid|windy|blizzard|monsoon|winter|smog|air quality|chucking it',
      '(too|so|its|gets|getting|really) (hot|cold|dark|wet)|(cold|dark|hot) (out|outside|mornings|evenings)|cant (get|go) (out|outside)',
    ],
    opener: 'Weather can change how you do it without stopping it.',
    steps: ['indoor-backup', 'prepare', 'pair-with-pleasure'],
  },
  {
    tag: 'travel',
    phrases: [
      'travel\\w*|trips?|holidays?|vacations?|hotels?|flights?|flying|camping|conference|abroad|jet ?lag\\w*|on the road|out of town|honeymoon|cruise|festival',
      '(im|be|were) in \\w+ for|(be|im|going|was|were|am) away|away (for|from home|next|with|on)|(staying|stay) (with|at)|visiting|off to',
    ],
    opener: 'Being away is just what the minimum is for.',
    steps: ['travel', 'no-kit', 'rest-day'],
  },
  {
    tag: 'illness',
    phrases: [
      'ill|illness|unwell|sick(?! (of|and tired))|flu|covid|(a|this|bad) cold|(stomach|a) bug|under the weather|poorly',
    ].map(
      (words) =>
        `(was|been|im|got|get|getting|being|had|have|caught|after|with|when|off|felt|feeling|the|a|bit|^) ?(${words})`,
    ),
    opener: 'Getting well comes first, and days off for that undo nothing.',
    steps: ['after-illness', 'count-total'],
  },
  {
    tag: 'family',
    phrases: [
      'kids?|children|child|toddlers?|bab(y|ies)|newborn|twins|my (son|daughter|boys|girls)|year old|little ones?|school run|childcare|parenting',
      'carer|caregiver|(caring|care) for|look(ing)? after',
    ],
    opener:
      'When other people need you, your time comes in scraps, and a small habit can fit in one.',
    steps: ['around-children', 'fallback-slot', 'ask-for-room'],
  },
  {
    tag: 'phone',
    phrases: [
      'pull(s|ed)? me away|(doom ?)?scroll\\w*|phone|insta|instagram|tik ?tok|you ?tube|reddit|twitter|facebook|reels|shorts|social media|socials|screens?|internet|online|browsing',
    ],
    opener: 'A screen is built to win that contest, so change the setup rather than trying harder.',
    steps: ['phone-away', 'habit-then-treat', 'earlier'],
  },
  {
    tag: 'screens',
    phrases: ['tv|telly|netflix|gaming|(video )?games|xbox|playstation|ps5|episodes?|bing\\w+'],
    opener: 'Once a screen is on it is hard to leave, so the order matters.',
    steps: ['habit-then-treat', 'phone-away', 'before-sitting'],
  },
  {
    tag: 'weekends',
    phrases: ['week ?ends?|saturdays?|sundays?|(my|on) days off'],
    opener: 'Weekends have a different shape, so the weekday cue often never comes.',
    steps: ['weekend-cue', 'before-going-out', 'visible-cue'],
  },
  {
    tag: 'social plans',
    phrases: [
      'part(y|ies)|guests|visitors|in laws|pub|(went|go|going|nights?) out|hangover|hungover|christmas|wedding|social life|socialis\\w+|out with',
    ],
    opener: 'You should not have to choose between the habit and a life.',
    steps: ['before-going-out', 'fallback-slot'],
  },
  {
    tag: 'early starts',
    phrases: [
      'snooz\\w+|overslep?e?[pt]\\w*|not a morning person|night owl|hate mornings|out of bed|(wake|waking|get|getting) up (early|earlier|in time|at)|sleep through|[456] ?am',
    ],
    opener: 'There is nothing special about early hours.',
    steps: ['not-mornings', 'prepare', 'same-slot'],
  },
  {
    tag: 'poor sleep',
    phrases: [
      '(slept|sleep|sleeping) (so |really )?(badly|poorly|terribly)|(bad|poor|no|little|broken|lack of|not enough) sleep|(rough|late|bad) nights?|(didnt|dont|barely) (sleep|slept)',
    ],
    opener: 'Everything costs more after a poor night of sleep.',
    steps: ['low-energy', 'earlier'],
    strains: true,
  },
  {
    tag: 'tiredness',
    phrases: [
      'tired(?! of)|tiredness|exhaust\\w+|drained|knackered|shattered|wiped|sleepy|energy|worn out|fried|zonked|asleep|nod(ding)? off|doz(e|ing) off|nothing left|running on empty|im (so |just )?(dead|spent|beat)',
    ],
    opener: 'Being tired is a real obstacle, and timing helps more than effort does.',
    steps: ['earlier', 'low-energy', 'before-sitting'],
    strains: true,
  },
  {
    tag: 'stress',
    phrases: [
      'stress\\w*|anxious|anxiety|overwhelm\\w*|burn(t|ed)? ?out|grief|griev\\w+|funeral|passed away|(mum|mom|dad|mother|father|dog|cat|friend|gran\\w+) (just )?died|break ?up|broke up|divorce|a lot going on',
      '(rough|hard|tough|awful|terrible|horrible|bad) (day|week|month|patch)|(feel|feeling|felt) (\\w+ )?(down|low|sad)',
    ],
    opener: "I'm sorry, that sounds like a lot to carry. The habit should not add to it.",
    steps: ['hard-times', 'rest-day', 'self-kindness'],
    strains: true,
  },
  {
    tag: 'busy',
    phrases: [
      'spare (minute|moment|second)|rushing|no room in my day|busy|hectic|swamped|slammed|rushed|deadlines?|overtime|exams?|finals|meetings|crunch|workload|flat out|snowed under|long (days?|hours)|hour (days|weeks)|work(ed|ing)? late|(two|2) jobs',
      `(no|find|finding|make|enough|out of|short on|have|got|spare|free|the) (any )?time(?! (of|i|to do more))|(fit|fitting|squeez\\w+) (it|this|\\w+) in|too much (on|to do|going on)|work (is|has been|gets|got|keeps|was)${gap(2)}(crazy|mad|insane|mental|nuts|in the way|taking over)`,
    ],
    opener: 'In a busy stretch the minimum is the whole job.',
    steps: ['busy-day', 'waiting-time', 'fallback-slot'],
    strains: true,
  },
  {
    tag: 'interruptions',
    phrases: [
      'interrupt\\w*|derail\\w*|(something|things|stuff) (always |keeps? )?(comes?|coming|crops?) up|(life|things) (always )?(gets?|getting|got|keeps getting) in the way',
    ],
    opener: 'A plan with only one slot breaks whenever something comes up.',
    steps: ['fallback-slot', 'earlier', 'ask-for-room'],
  },
  {
    tag: 'setup',
    phrases: [
      '(dragg|gett|digg)ing (the|my) \\w+ out|set(ting)? (it |everything )?up|faff|hassle|getting (changed|ready|dressed)|cant find my|unpack\\w*|in (its|the) (case|cupboard|closet)',
    ],
    opener: 'When the setup is bigger than the habit, shrink the setup.',
    steps: ['prepare', 'visible-cue', 'one-place'],
  },
  {
    tag: 'access',
    phrases: [
      '(gym|pool|studio|library|park)s? (is |was |has )?(closed|shut|too far)|cant afford|too expensive|no (equipment|gym|kit)|being repaired',
    ],
    opener: 'The habit is the showing up, and that can happen anywhere.',
    steps: ['no-kit', 'one-place'],
  },
  {
    tag: 'space',
    phrases: [
      'noisy|noise|too loud|no (space|room|privacy)|nowhere (to|quiet)|(tiny|small) (flat|apartment|room)|neighbou?rs',
    ],
    opener: 'Your surroundings matter as much as your intentions.',
    steps: ['one-place', 'ask-for-room'],
  },
];
