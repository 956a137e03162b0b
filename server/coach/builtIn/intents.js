// What a message can ask for. The first intent that claims it answers it, so order matters.
import { anyOf, holds } from '../../../utils/coach/safety/matching.js';
import * as advice from './answers/advice.js';
import * as care from './answers/care.js';
import * as followUps from './answers/followUps.js';
import { bestGuess } from './answers/guess.js';
import * as progress from './answers/progress.js';
import * as size from './answers/size.js';
import { APP_HELP } from './appHelp.js';
import { newMemories } from './life.js';
import * as ADVICE from './phrases/advice.js';
import * as CHAT from './phrases/conversation.js';
import * as RECORD from './phrases/record.js';
import * as SIZE from './phrases/size.js';
import { SOUNDS_LOW_OR_UNWELL } from './phrases/wellbeing.js';

const says = (pattern) => (turn) => holds(turn.meaning, pattern);
const both = (first, second) => (turn) => first(turn) && second(turn);
const namesObstacle = ({ obstacles }) => obstacles.length > 0;
const namesNoObstacle = (turn) => !namesObstacle(turn);
const favoursShrink = ({ favours }) => favours === 'shrink';
const onObstacles = (turn) => advice.adviseOn(turn, turn.obstacles);

const hasRecovered = both(
  ({ obstacles }) => obstacles.some(({ tag }) => tag === 'illness'),
  says(ADVICE.RECOVERED),
);

const follows = (flag) => (turn) => turn.lastReply?.safety === flag;
const isIn = (phase) => (turn) => turn.phase === phase;

const INTENTS = [
  [follows('crisis'), followUps.afterCrisis],
  [both(follows('medical'), says(CHAT.PRESS_ON)), followUps.afterReferral],
  [says(CHAT.WHY), followUps.explain],
  [says(CHAT.YES), followUps.agree],
  [says(CHAT.NO), followUps.disagree],
  [says(CHAT.HELLO), followUps.greet],
  ...APP_HELP.map(({ asked, text }) => [says(asked), followUps.saying(text)]),
  [says(CHAT.OFF_TOPIC), care.notUnderstood],
  [says(RECORD.WHAT_IS_KNOWN), progress.whatIsKnown],
  [says(RECORD.HOW_VERSION_WENT), progress.howVersionWent],
  [says(RECORD.READY_TO_ARCHIVE), progress.readyToArchive],
  [says(SIZE.KEEP), size.keepMinimum],
  [
    ({ beliefs }) => beliefs.length > 0,
    (turn) => advice.adviseOn(turn, [...turn.beliefs, ...turn.obstacles]),
  ],
  [both(({ askedSize }) => askedSize, says(SIZE.PARTICULAR)), size.particularSize],
  [says(RECORD.LONGEST_STREAK), progress.stating('longest-streak', 'streak')],
  [says(RECORD.STREAK), progress.stating('streak', 'longest-streak')],
  [says(RECORD.THIS_WEEK), progress.stating('recent-days', 'recent-difficulty')],
  [says(RECORD.DAYS_OFF), progress.daysOff],
  [says(RECORD.TOTAL), progress.stating('total')],
  [says(RECORD.DIFFICULTY), progress.stating('recent-difficulty', 'hint')],
  [says(RECORD.DONE_TODAY), progress.stating('streak')],
  [says(RECORD.MINIMUM), progress.stating('minimum-current')],
  [says(RECORD.BEST_TIME), progress.whenToDoIt],
  [says(RECORD.PATTERNS), progress.whatMatters],
  [says(SIZE.RIGHT_SIZE), size.whatToChange],
  [says(SIZE.SHOULD_SHRINK), size.feelsHard],
  [says(SIZE.SHRINK), size.shrinkOnRequest],
  [says(SIZE.EXPAND), size.readyForMore],
  [says(ADVICE.BAD_DAY), advice.badDay],
  [both(isIn('new'), says(ADVICE.BEGIN)), advice.begin],
  [hasRecovered, advice.backFromIllness],
  [says(ADVICE.COME_BACK), advice.comeBack],
  [
    both(says(ADVICE.WHEN), (turn) => namesNoObstacle(turn) || turn.life.length > 0),
    progress.whenToDoIt,
  ],
  [
    both(says(anyOf(SIZE.FEELS_HARD, ADVICE.WHAT_TO_CHANGE)), both(favoursShrink, namesNoObstacle)),
    size.feelsHard,
  ],
  [both(says(ADVICE.WHAT_TO_CHANGE), both(favoursShrink, namesObstacle)), size.whatToChange],
  [namesObstacle, onObstacles],
  [says(ADVICE.LAPSE), advice.comeBack],
  [says(SIZE.FEELS_HARD), size.feelsHard],
  [says(SIZE.FEELS_EASY), size.readyForMore],
  [both(({ lastReply }) => lastReply, says(CHAT.ANOTHER_IDEA)), followUps.anotherIdea],
  [says(ADVICE.MAKE_IT_STICK), advice.makeItStick],
  [says(RECORD.OVERVIEW), progress.overview],
  [says(ADVICE.WHAT_TO_CHANGE), size.whatToChange],
  [says(SOUNDS_LOW_OR_UNWELL), care.checkOnThem],
  [says(CHAT.THANKS), followUps.thank],
  [says(CHAT.GOOD_NEWS), followUps.celebrate],
  [({ body }) => newMemories(body).length > 0, followUps.noteLife],
  [both(isIn('easy'), says(ADVICE.WHAT_NEXT)), size.readyForMore],
  [both(isIn('away'), says(ADVICE.ANY_ADVICE)), advice.comeBack],
  [both(isIn('hard'), says(ADVICE.ANY_ADVICE)), size.whatToChange],
  [says(ADVICE.ANY_ADVICE), advice.generalAdvice],
];

export const refusesChange = says(SIZE.KEEP);
export const saysNo = says(CHAT.NO);

export function answerTo(turn) {
  const [, answer = bestGuess] = INTENTS.find(([claims]) => claims(turn)) ?? [];
  return care.withConcern(turn, answer(turn));
}
