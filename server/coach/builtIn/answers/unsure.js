import { oneOf } from '../wording.js';
import { mindingLastFlag } from './followUps.js';

const MOST_GUESSES = 3;

function offerGuesses(turn) {
  const guesses = turn.likelyTopics.filter(({ id, choice }) => choice && id !== 'misread');
  if (guesses.length === 0) {
    return {
      say: ["I didn't quite follow that."],
      ask: 'Could you tell me a little more about how it bears on your habit?',
      choices: ['overview', 'struggling', 'advice'],
    };
  }
  return {
    ask: oneOf(turn, 'unsure', [
      'I want to be sure that I answer the right thing. Is it one of these?',
      'I can read that in more than one way. Which is closest?',
      'I would rather ask than guess. Which of these do you mean?',
    ]),
    choices: [...guesses.slice(0, MOST_GUESSES).map(({ id }) => id), 'misread'],
  };
}

/** For a message with no clear topic. */
export const askWhich = (turn) =>
  (turn.isShort ? mindingLastFlag(offerGuesses) : offerGuesses)(turn);
