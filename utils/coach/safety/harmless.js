const IDIOMS = [
  '(a|such a|real|right|total|bit of a) pain(?! (in|on|down|behind|under|when|that|near) (?!the (neck|arse|ass|butt|bum|backside|morning)))',
  'pain in the (neck|arse|ass|butt|bum|backside)|pain points?|no pain no gain|growing pains',
  '(is|its|was|such|bit of|what) (a|a real|a total|a massive) headache',
  '(bitter|hard|tough|magic) pill|(daily|healthy|good|small) dose of|best medicine|insult to injury',
  '(die|dying|died|death) (of|from|by) (boredom|embarrassment|shame|laughter|laughing)|dying (to|for)|die laughing',
  '(bored|sick|scared|worried) to death|(streak|habit|motivation|phone|battery) (\\w+ )?(to )?(die|dying)',
  '(career|social|political) suicide|suicide (sprints?|runs?|drills?|squad)',
  '(shoot|shooting) myself in the foot|cut(ting)? myself (some|a little|a bit of|a|any|more) (slack|break)',
  'cut(ting)? myself off|burn(ing)? myself out|(drown|drowning) myself in|(without|not) killing myself (at|over|with|to|in)',
  'killing myself (at (work|the gym)|trying|laughing|to (keep|get|hit|finish)|with (work|these|this))',
  'hanging myself out|nearly (gave me|had) a heart attack|stroke of|(off|get) my chest',
  'feel(ing)? sick (of|and tired)|(wouldnt|doesnt|cant|wont) hurt|bleed\\w* (into|over)|faint (hope|idea|chance)',
  '(head|brain) hurts? (just )?(thinking|from thinking)|(makes?|making) my (head|brain) hurt',
];

const ORDINARY_HABITS = [
  'bing\\w+ (on )?(watch\\w*|read\\w*|netflix|tv|youtube|tiktok|shows?|series|episodes?|videos?|a (\\w+ )?(show|series|season))',
  '(phones?|screens?|laptops?|kindles?) (and |or )?tablets|tablets (and |or )?(phones|screens|laptops)|(kids|childrens|their) tablets',
  '(digital|dopamine|phone|screen|media) detox\\w*|(cash|phone) withdrawals?|(rough|bad) patches',
  '(study|studying|studies|reading|read) medicine|medicine (ball|exams?|degree|textbook)s?',
  '(burn|burns|burned|burnt|burning) (about |around )?\\d+ ?(k?cals?|calories)|purg\\w+ (my|the) (inbox|wardrobe|closet|apps)',
  '(\\d+|few|two|three|five|ten) kms|in kms|rash decision|lump (it|them|sum)|manic (day|week|month|morning|at work)|(work|been|is|its) (\\w+ )?manic(?= at| this| lately)',
  '(no|without|zero) (any )?(pain|injury|injuries)|pain free|not (injured|in pain|depressed)|nothing hurts',
];

/** Everyday phrases that contain an alarming word. They are set aside before screening. */
export const HARMLESS_PHRASES = [...IDIOMS, ...ORDINARY_HABITS];
