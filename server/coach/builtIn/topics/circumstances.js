import { anyOf, except, inOrder, near } from '../../../../utils/coach/safety/matching.js';

/** Things in someone's day that get in the way. */
export const CIRCUMSTANCE_TOPICS = [
  {
    tag: 'shifts',
    named: anyOf(
      'shifts?, rotas?, roster, on call, (work|works|working|on) nights, graveyard, freelanc*, no two days',
      near(
        'schedule, hours, days, routine, timetable',
        3,
        'irregular, unpredictable, all over, chaos, chaotic, erratic',
      ),
      inOrder(
        'schedule, hours, days, timetable',
        2,
        'different, changes?, vary, varies, never the same',
      ),
      '(odd|weird|random|changing|no (fixed|set|regular|real)) (work )?(hours|schedule|days|routine)',
    ),
    opener: 'When your hours move, a fixed time will not hold.',
    steps: ['shift-anchor', 'fallback-slot', 'next-day-plan'],
  },
  {
    tag: 'big change',
    named: anyOf(
      'mov(e|ed|ing) (house|home|flats?|abroad|cit(y|ies)|countr(y|ies)|to|in|across|next|overseas)',
      '(just|we|since i) moved, (the|a|house) move, relocat*, emigrat*, renovat*',
      'new (job|city|town|place|home|house|flat|apartment|term|semester|school|role|routine|schedule)',
      '(start*|back to|back at) (uni*|college|school|work|the office)',
      'retir(ed|ing|ement), redundan*, laid off, (chang|switch|swap)* (jobs?|careers?|schools?), (lost|quit) my job',
      inOrder(
        'routine, day, life, schedule, everything',
        3,
        'change, changed, changing, upside down',
      ),
    ),
    opener: 'A big change takes your old cues with it, so expect a wobble and plan for it.',
    steps: ['new-routine', 'visible-cue', 'next-day-plan'],
  },
  {
    tag: 'weather',
    named: `
      weather, rain*, pouring, (chucking|tipping|bucketing|pissing|lashing) (it|down), downpour, drizzle, soak*, sleet, hail, flood*
      scorch*, sweltering, (thunder)?storm*, snow*, ice, icy, frost*, freezing, blizzard
      heat ?wave, heat, humid, boiling, windy, gales?, monsoon, winter, smog, air quality, minus *, degrees
      (too|so|its|gets|getting|really) (hot|cold|dark|wet), pitch (black|dark)
      (cold|dark|hot) (out|outside|mornings|evenings), cant (get|go) (out|outside)
    `,
    opener: 'Weather can change how you do it without stopping it.',
    steps: ['indoor-backup', 'prepare', 'pair-with-pleasure'],
  },
  {
    tag: 'travel',
    named: `
      travel*, trips?, holidays?, vacations?, honeymoon, cruise, festival, camping, backpacking, conference
      hotels?, flights?, flying, abroad, jet ?lag*, on the road, out of town, visiting, off to
      (im|be|were) in * for, (be|im|going|was|were|am) away, away (for|from home|next|with|on), stay* (with|at)
    `,
    opener: 'Being away is just what the minimum is for.',
    steps: ['travel', 'no-kit', 'rest-day'],
  },
  {
    tag: 'illness',
    named: anyOf(
      'illness, unwell, flu, covid, (a|this|bad) cold, (stomach|a) bug, virus, under the weather, poorly',
      '(was|been|im|got|get|getting|being|off|felt|feeling|bit) ~1 ill, ^ill$',
      except('sick', 'sick (of|and tired)'),
    ),
    opener: 'Getting well comes first, and days off for that undo nothing.',
    steps: ['after-illness', 'count-total'],
    needsRest: true,
  },
  {
    tag: 'family',
    named: `
      kids?, child*, toddlers?, bab(y|ies), newborn, twins, my (son|daughter|boys|girls), year old, little ones?
      school run, parenting, carer, caregiver, (caring|care) for, look(ing)? after
    `,
    opener:
      'When other people need you, your time comes in scraps, and a small habit can fit in one.',
    steps: ['around-children', 'fallback-slot', 'ask-for-room'],
  },
  {
    tag: 'phone',
    named: `
      phone, (doom ?)?scroll*, screens?, internet, online, browsing, pull(s|ed)? me away, rabbit hole
      videos?, clips, feeds?, apps, memes, emails?, messages, whatsapp, discord, the news, tabs
      social media, socials, insta, instagram, tik ?tok, you ?tube, reddit, twitter, facebook, reels, shorts
    `,
    opener: 'A screen is built to win that contest, so change the setup rather than trying harder.',
    steps: ['phone-away', 'habit-then-treat', 'earlier'],
  },
  {
    tag: 'screens',
    named:
      'tv, telly, netflix, gaming, games, xbox, playstation, ps5, console, episodes?, box ?sets?, bing*',
    opener: 'Once a screen is on it is hard to leave, so the order matters.',
    steps: ['habit-then-treat', 'phone-away', 'before-sitting'],
  },
  {
    tag: 'weekends',
    named: except('week ?ends?, saturdays?, sundays?, (my|on) days off', 'tak(e|ing) ~2 off'),
    opener: 'Weekends have a different shape, so the weekday cue often never comes.',
    steps: ['weekend-cue', 'before-going-out', 'visible-cue'],
  },
  {
    tag: 'social plans',
    named: `
      part(y|ies), guests, visitors, in laws, pub, christmas, wedding, social life, socialis*
      (went|go|going|nights?) out, out with, hangover, hungover
    `,
    opener: 'You should not have to choose between the habit and a life.',
    steps: ['before-going-out', 'fallback-slot'],
  },
  {
    tag: 'early starts',
    named: `
      snooz*, oversle*, sleep through, out of bed, not a morning person, night owl, hate mornings
      (wake|waking|get|getting) up (early|earlier|in time|at), [456] ?am
    `,
    opener: 'There is nothing special about early hours.',
    steps: ['not-mornings', 'prepare', 'same-slot'],
  },
  {
    tag: 'poor sleep',
    named: `
      (slept|sleep|sleeping) ~1 (badly|poorly|terribly), (didnt|dont|barely) (sleep|slept)
      (bad|poor|no|little|broken|lack of|not enough) sleep, (rough|late|bad) nights?
    `,
    opener: 'Everything costs more after a poor night of sleep.',
    steps: ['low-energy', 'earlier'],
    strains: true,
  },
  {
    tag: 'tiredness',
    named: anyOf(
      except('tired*', 'tired of'),
      'exhaust*, drained, knackered, shattered, wiped, worn out, fried, zonked, im ~1 (dead|spent|beat)',
      'sleepy, asleep, (nod|doz)* off, eyes open, energy, nothing (left|in the tank), running on (empty|fumes)',
    ),
    opener: 'Being tired is a real obstacle, and timing helps more than effort does.',
    steps: ['earlier', 'low-energy', 'before-sitting'],
    strains: true,
  },
  {
    tag: 'stress',
    named: `
      stress*, anxious, anxiety, overwhelm*, burn(t|ed)? ?out, a lot going on, break ?up, broke up, divorce
      grief, griev*, funeral, passed away, (mum|mom|dad|mother|father|dog|cat|friend|gran*) (just )?died
      (rough|hard|tough|awful|terrible|horrible|bad) (day|week|month|patch), (feel*|felt) ~1 (down|low|sad)
    `,
    opener: "I'm sorry, that sounds like a lot to carry. The habit should not add to it.",
    steps: ['hard-times', 'rest-day', 'self-kindness'],
    needsRest: true,
    strains: true,
  },
  {
    tag: 'busy',
    named: anyOf(
      'busy, hectic, swamped, slammed, rush(ed|ing), flat out, snowed under, too much (on|to do|going on)',
      'deadlines?, overtime, exams?, finals, meetings, crunch, workload, (two|2) jobs',
      'long (days?|hours), hour (days|weeks), work(ed|ing)? late, no room in my day, hours in the day',
      'spare (minute|moment|second), (fit|fitting|squeez*) * in',
      except(
        '(no|find*|make|enough|out of|short on|have|got|spare|free|the) (any )?time',
        'time (of|i|to do more), (all|by) the time',
      ),
      inOrder('work', 4, 'crazy, mad, manic, insane, mental, nuts, in the way, taking over'),
    ),
    opener: 'In a busy stretch the minimum is the whole job.',
    steps: ['busy-day', 'waiting-time', 'fallback-slot'],
    strains: true,
  },
  {
    tag: 'interruptions',
    named: `
      interrupt*, derail*, (something|things|stuff) ~1 (comes?|coming|crops?) up
      (life|things) ~1 (gets?|getting|got) in the way
    `,
    opener: 'A plan with only one slot breaks whenever something comes up.',
    steps: ['fallback-slot', 'earlier', 'ask-for-room'],
  },
  {
    tag: 'setup',
    named: `
      (dragg|gett|digg)ing (the|my) * out, set(ting)? (it |everything )?up, faff, hassle, unpack*
      getting (changed|ready|dressed), cant find my, in (its|the) (case|cupboard|closet)
    `,
    opener: 'When the setup is bigger than the habit, shrink the setup.',
    steps: ['prepare', 'visible-cue', 'one-place'],
  },
  {
    tag: 'access',
    named: `
      (gym|pool|studio|library|park)s? ~2 (closed|closing|shut|too far), being repaired
      cant afford, too expensive, no (equipment|gym|kit)
    `,
    opener: 'The habit is the showing up, and that can happen anywhere.',
    steps: ['no-kit', 'one-place'],
  },
  {
    tag: 'space',
    named: `
      noisy, noise, too loud, neighbou?rs, nowhere (to|quiet)
      no (space|room|privacy), (tiny|small) (flat|apartment|room)
    `,
    opener: 'Your surroundings matter as much as your intentions.',
    steps: ['one-place', 'ask-for-room'],
  },
];
