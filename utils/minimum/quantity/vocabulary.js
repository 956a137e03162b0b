// The words that decide whether a number is an amount of effort. Nouns are in the singular.

const setOf = (words) => new Set(words.trim().split(/\s+/));

/** What people count in a habit. Other nouns are read too, but only where nothing casts doubt. */
export const COUNTED_THINGS = setOf(`
  page chapter paragraph sentence line word verse poem article book paper story essay letter psalm
  lesson card flashcard problem question puzzle exercise kata kanji character phrase verb note
  lecture video module quiz review pomodoro session task email message call application commit
  step lap length flight stair floor block loop rep set round circuit workout stretch pose skip
  pushup pressup pullup chinup situp stepup squat lunge burpee crunch plank dip curl raise jack
  swing bridge kegel salutation sprint breath prayer affirmation gratitude compliment
  glass cup mug bottle sip portion serving piece fruit veg vegetable veggie apple
  song scale chord bar tune sketch drawing doodle photo row stitch
  thing item dish drawer shelf box tooth idea entry person friend job podcast routine headline
  crossword sudoku outline headstand handstand xp haiku pg
`);

/** What these hold decides whether more is better. */
export const CONTAINERS = setOf('glass cup mug bottle can sip portion serving piece bar');

/** After "a", only these are a count of one. "A walk" and "a book" are not amounts. */
export const PORTIONS = setOf(`
  page chapter paragraph sentence line word verse poem lesson flashcard problem pomodoro lap length
  pushup pressup pullup chinup situp squat lunge burpee glass portion serving
`);

/** Nouns that a measure describes, as in "1 minute plank", where the unit stays singular. */
export const SESSIONS = setOf(`
  walk run jog ride swim hike row cycle stroll sprint plank hold hang stretch workout session class
  lesson meditation sit tidy break timer sketch shower warmup video routine
`);

/** Nouns before a number that make it a name: "Psalm 23", "zone 2". */
export const LABELS = setOf(`
  psalm chapter ch page pg p verse lesson level zone day week step stage phase part unit module
  book volume vol episode season track number no grade room route radio channel formula gate
  exercise question problem section surah juz sonnet hymn symphony type omega size top python
`);

/** Units that are not effort: the calendar, loads, readings, doses and diets. */
export const OTHER_UNITS = setOf(`
  time day night week weekday weekend month year am pm o'clock o’clock
  kg kilo kilogram lb pound stone g gram gramme percent degree bpm rpm wpm mph kph watt inch cm ft
  calorie cal kcal carb macro
  mg milligram mcg microgram iu unit dose drop puff spray scoop teaspoon tsp tablespoon tbsp
`);

/** Not counted themselves, though "10 leg raises" and "3 morning pages" are. */
export const NOT_COUNTED = setOf('leg arm hand foot eye side morning evening meal shot');

export const MEDICINES = setOf(`
  medicine medication med pill tablet tab capsule caplet gummy lozenge supplement vitamin dose dosage
  prescription inhaler insulin injection syrup antibiotic antidepressant painkiller probiotic
  aspirin ibuprofen paracetamol melatonin creatine magnesium iron omega oil laxative patch mg mcg iu
  multivitamin adderall zyrtec prozac zoloft advil lexapro vyvanse valium lithium zinc cbd
  nicotine cream ointment
`);

const SCREENS = `
  tv telly television netflix youtube instagram tiktok reddit twitter facebook snapchat twitch
  screen phone laptop ipad computer internet episode
`;

/** What people count in order to have less of it. */
export const CUT_DOWNS = setOf(`
  coffee espresso latte caffeine cigarette cig smoke smoking vape vaping joint beer wine alcohol
  booze whisky vodka pint cocktail soda coke cola sugar sweet candy chocolate biscuit cookie snack
  snacking treat dessert takeaway fastfood junkfood eatingwindow snooze pack
  ${SCREENS} screentime scroll scrolling doomscrolling media gaming videogame xbox playstation fortnite
`);

/** A habit can be about one of these, or just be done on it. */
export const VENUES = setOf(`${SCREENS} bed bedtime`);

/** What the body or a clinician sets the length of: rest, fasts and things that are worn. */
export const BODY_NEEDS = setOf(`
  sleep sleeping asleep nap napping bed bedtime wake getup alarm fast fasting
  wear wearing brace retainer aligner splint sling cpap mouthguard eyepatch compression ice soak
`);

/** What people set time aside to do, and what lasts for as long as they do it. */
export const PRACTICES = setOf(`
  walk run jog ride swim hike row cycle stroll plank stretch workout meditation tidy sketch lesson
  read write journal study learn revise practise practice homework work code program research
  listen speak talk call type edit plan draw paint knit sew crochet craft sing dance cook bake
  clean declutter garden chore housework pray meditate mindfulness breathe breathwork winddown
  exercise train gym cardio lift yoga pilates mobility physio bike climb skate skip spin treadmill
  move piano guitar violin drum music chess language spanish french german italian japanese english
`);

/** Words that say nothing of what is measured: "get 8 hours a night". */
export const FILLERS = setOf(`
  do get go have be keep spend try aim just least more most less fewer than better good enough some any
  watch watching play playing use using usage drink eat time total straight solid full whole
  day night morning afternoon evening am pm one small large big
`);

/** Two words with a meaning of their own. The lists above have each as one word. */
export const COMPOUNDS =
  /\b(?:video game|(?:fast|junk) food|eating window|eye patch|wind[ -]down|get up\b)/g;

/** Words that end the name of what is counted. */
export const PHRASE_ENDS = setOf(`
  a an the my our your his her their this that which who i i'm i’m i've i’ve you we it is are was
  of in on at to for from with without by per each every before after during while when until
  and or then but so if as about around into over under through up down out off away outside aloud
  daily nightly weekly monthly today tonight few little minimum max maximum no not
`);

/** "Push-ups", "push ups" and "pushups" are one word. */
export const plainWord = (word) => word.toLowerCase().replace(/[ -]/g, '');
