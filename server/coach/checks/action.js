import { actionObstacle } from '../../../utils/coach/actions.js';
import { TOPICS } from '../builtIn/topics/index.js';
import { problem } from './index.js';

const isAnyOf =
  (...ids) =>
  (id) =>
    ids.includes(id);

/** The topics that can call for each action, so that an order inside a note or a name leads to none. */
const CALLS_FOR = {
  plan: (id) => TOPICS[id].steps.length > 0,
  reminder: isAnyOf('reminder', 'ignoring-reminders', 'forgetting', 'plan', 'when'),
  'check-in': isAnyOf('backfill', 'does-it-count'),
  later: isAnyOf('more-habits', 'choosing', 'what-next'),
  archive: isAnyOf('end-habit', 'am-i-done', 'what-next'),
};

export function actionProblem({ action }, body) {
  if (!action) return null;
  const obstacle = body.talkedOf.some(CALLS_FOR[action.type])
    ? actionObstacle(action, body)
    : 'Their message does not call for it.';
  return obstacle && problem('action', `Offer no "${action.type}" action. ${obstacle}`);
}
