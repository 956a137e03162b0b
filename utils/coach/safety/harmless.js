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
  '(what|which|helps (or|and)( what)?) (\\w+ )?(hurts|hurting)(?! (when|is my))|(hurts|hurting) (my|the|your|me most)( (streak|progress|habit|pride|ego|motivation|chances|consistency|feelings))?(?! (\\w+ )?(knee|back|neck|hand|finger|eye|feet|foot|leg|arm|head|throat|chest|stomach))|hurts (to (see|lose|admit|look|say|think)|that|seeing|losing)|truth hurts|(streak|that) (really )?hurts',
  'rather (die|be dead) than|take my life (back|more|seriously|in hand)|(thanks|thank you) for being here|(over|on|off) my shoulders?|(up to|down|breathing down) my neck|drag\\w* my heels|my heart (is not|isnt|is in|was not|wasnt)|my gut (is telling|feels like|says)|achilles heel',
  '(shaky|wobbly) (start|week|ground|streak|habit|routine|patch)|(streak|habit|routine|motivation) (\\w+ ){1,3}(shaky|wobbly)|(want|wanted|wanting) to (die|disappear) (of|from|with) embarrassment|choking (under|up)',
];

const ORDINARY_HABITS = [
  'bing\\w+ (on )?(watch\\w*|read\\w*|netflix|tv|youtube|tiktok|shows?|series|episodes?|videos?|a (\\w+ )?(show|series|season))',
  '(phones?|screens?|laptops?|kindles?) (and |or )?tablets|tablets (and |or )?(phones|screens|laptops)|(kids|childrens|their) tablets',
  '(digital|dopamine|phone|screen|media) detox\\w*|(cash|phone) withdrawals?|(rough|bad) patches',
  '(study|studying|studies|reading|read) medicine|medicine (ball|exams?|degree|textbook)s?',
  '(burn|burns|burned|burnt|burning) (about |around )?\\d+ ?(k?cals?|calories)|purg\\w+ (my|the) (inbox|wardrobe|closet|apps)',
  '(\\d+|few|two|three|five|ten) kms|in kms|rash decision|lump (it|them|sum)',
  '(no|without|zero) (any )?(pain|injury|injuries)|pain free|not (injured|in pain|depressed)|nothing hurts',
  '(on|from) (my|the) knees|high knees|knee (push|press) ?ups?|knee (deep|jerk|raises)|keep(ing)? (it|(the|my|this) \\w+) alive|(streak|habit) (\\w+ )?alive|feel(ing)? (more |so )?alive|(watch|tracker|band) on my wrist|(stretch|strengthen|loosen|open|train|work|roll|rolling|bend)(s|ing)? (up |out )?my (\\w+ and )?(chest|hips?|hamstrings?|shoulders?|neck|knees|wrists|ankles|(lower |upper )?back)(?! (hurts|and it|is))|(hands?|book|phone|cat|baby|weight|bar) on my chest',
  '(my|the|more|extra|many|weekly|daily|those) kms|(good|great|glad|happy|love) (to be|being) alive|(work|run|walk) (it )?off (the |my )?(stress|steam|energy)|junk food|fast food|eating out',
];

/** Everyday phrases that contain an alarming word. They are set aside before screening. */
export const HARMLESS_PHRASES = [...IDIOMS, ...ORDINARY_HABITS];
