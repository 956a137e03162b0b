import { advise } from './answers/advice.js';
import { askWhich } from './answers/unsure.js';
import { compose } from './compose.js';
import { readTurn } from './turn.js';

function answerTo(turn) {
  if (!turn.topic) return askWhich(turn);
  return (turn.topic.answer ?? advise)(turn);
}

export async function chat(body, reading, reader) {
  const turn = await readTurn(body, reading, reader);
  return {
    ...compose(turn, answerTo(turn)),
    remember: turn.learned.map(({ memory }) => memory),
    safety: null,
  };
}
