// What a message can ask for. The first intent that claims it answers it, so order matters.
import { anyPhrase } from '../../../utils/coach/safety/wording.js';
import * as advice from './answers/advice.js';
import * as followUps from './answers/followUps.js';
import * as progress from './answers/progress.js';
import * as size from './answers/size.js';
import { APP_HELP } from './appHelp.js';
import { newMemories } from './life.js';
import { ADVICE, CHAT, RECORD, SIZE } from './phrases/index.js';

function says(phrases) {
  const pattern = anyPhrase(phrases);
  return ({ meaning }) => pattern.test(meaning);
}

const both = (first, second) => (turn) => first(turn) && second(turn);
const namesObstacle = ({ obstacles }) => obstacles.length > 0;
const namesNoObstacle = (turn) => !namesObstacle(turn);
const favoursShrink = ({ favours }) => favours === 'shrink';
const onObstacles = (turn) => advice.adviseOn(turn, turn.obstacles);

const follows = (flag) => (turn) => turn.lastReply?.safety === flag;
const isIn = (phase) => (turn) => turn.phase === phase;
const isAboutIt = says(['it|this|these|minimum|habit']);

const INTENTS = [
  [follows('crisis'), followUps.afterCrisis],
  [both(follows('medical'), says(CHAT.pressOn)), followUps.afterReferral],
  [says(CHAT.why), followUps.explain],
  [says(CHAT.yes), followUps.agree],
  [says(CHAT.no), followUps.disagree],
  [says(CHAT.hello), followUps.greet],
  ...APP_HELP.map(({ phrases, text }) => [says(phrases), followUps.saying(text)]),
  [says(CHAT.offTopic), advice.notUnderstood],
  [says(RECORD.known), progress.whatIsKnown],
  [says(RECORD.version), progress.howVersionWent],
  [says(RECORD.archive), progress.readyToArchive],
  [says(SIZE.keep), size.keepMinimum],
  [
    ({ beliefs }) => beliefs.length > 0,
    (turn) => advice.adviseOn(turn, [...turn.beliefs, ...turn.obstacles]),
  ],
  [both(({ askedSize }) => askedSize, says(SIZE.particular)), size.particularSize],
  [says(RECORD.longestStreak), progress.stating('longest-streak', 'streak')],
  [says(RECORD.streak), progress.stating('streak', 'longest-streak')],
  [says(RECORD.week), progress.stating('recent-days', 'recent-difficulty')],
  [says(RECORD.daysOff), progress.daysOff],
  [says(RECORD.total), progress.stating('total')],
  [says(RECORD.difficulty), progress.stating('recent-difficulty', 'hint')],
  [says(RECORD.today), progress.stating('streak')],
  [says(RECORD.minimum), progress.stating('minimum-current')],
  [says(RECORD.bestTime), progress.bestTime],
  [says(RECORD.patterns), progress.whatMatters],
  [says(SIZE.rightSize), size.whatToChange],
  [says(SIZE.shouldShrink), size.feelsHard],
  [says(SIZE.shrink), size.shrinkOnRequest],
  [says(SIZE.expand), size.readyForMore],
  [says(ADVICE.badDay), advice.badDay],
  [both(isIn('new'), says(ADVICE.begin)), advice.begin],
  [says(ADVICE.comeBack), advice.comeBack],
  [both(says(ADVICE.when), namesNoObstacle), progress.whenToDoIt],
  [
    both(says([...SIZE.hard, ...ADVICE.change]), both(favoursShrink, namesNoObstacle)),
    size.feelsHard,
  ],
  [both(says(ADVICE.change), both(favoursShrink, namesObstacle)), size.whatToChange],
  [namesObstacle, onObstacles],
  [says(ADVICE.lapse), advice.comeBack],
  [says(SIZE.hard), size.feelsHard],
  [says(SIZE.easy), size.readyForMore],
  [says(CHAT.more), followUps.anotherIdea],
  [says(ADVICE.stick), advice.makeItStick],
  [says(RECORD.overview), progress.overview],
  [says(ADVICE.change), size.whatToChange],
  [says(CHAT.thanks), followUps.thank],
  [says(CHAT.goodNews), followUps.celebrate],
  [({ body }) => newMemories(body).length > 0, followUps.noteLife],
  // When the words say little, the record is the best guide to what is meant.
  [both(isIn('away'), isAboutIt), advice.comeBack],
  [both(isIn('hard'), isAboutIt), size.whatToChange],
  [both(isIn('easy'), says(['what (now|next)|whats next|next step'])), size.readyForMore],
  [says(ADVICE.general), advice.generalAdvice],
];

export const refusesChange = says(SIZE.keep);
export const saysNo = says(CHAT.no);

export function answerTo(turn) {
  const [, answer = advice.bestGuess] = INTENTS.find(([claims]) => claims(turn)) ?? [];
  return answer(turn);
}
