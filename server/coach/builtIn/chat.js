import { MAX_COUNT } from '../../../utils/coach/limits.js';
import { advise } from './answers/advice.js';
import { askWhich } from './answers/unsure.js';
import { compose } from './compose.js';
import { readTurn } from './turn.js';

function answerTo(turn, { guideStep }) {
  if (guideStep) return guideStep(turn);
  if (!turn.topic) return askWhich(turn);
  return (turn.topic.answer ?? advise)(turn);
}

export async function chat(body, reading, reader) {
  const turn = await readTurn(body, reading, reader);
  const { remember = [], ...answer } = answerTo(turn, reading);
  return {
    ...compose(turn, answer),
    remember: [...remember, ...turn.learned.map(({ memory }) => memory)].slice(
      0,
      MAX_COUNT.remember,
    ),
    safety: null,
  };
}
