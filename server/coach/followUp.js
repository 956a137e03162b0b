// Ends a reply with the follow-up that the device says is due (utils/coach/followUps.js). Neither
// coach sees it, so it is told in our words, and only once.
import { FOLLOW_UP } from '../../utils/coach/followUps.js';
import { escapeMarkdown } from '../../utils/text/markdown.js';
import { STUCK_QUESTION } from './builtIn/answers/followUps.js';
import { isEveryday } from './builtIn/insight.js';

const TOLD_IN = { chat: 'text', insight: 'text', review: 'patterns' };

export const isFollowUp = ({ id }) => id === FOLLOW_UP;

function isGoodMoment(kind, reply, { subject }, { sent, reading }) {
  if (reply.safety || reading.isLow || sent.messages?.at(-1)?.safety) return false;
  if (kind.name === 'chat' && (reply.choices.length > 0 || reply.proposal || reply.action))
    return false;
  // Whether the habit has stuck is a question, and a reply asks one thing at most.
  return subject !== 'habit' || !(reply.proposal || reply[TOLD_IN[kind.name]].includes('?'));
}

/** A follow-up that is left out, for the moment or for lack of room, stays due. */
export function withFollowUp(kind, reply, turn) {
  const due = turn.sent.facts.find(isFollowUp);
  if (!due || !isGoodMoment(kind, reply, due.data, turn)) return reply;
  const field = TOLD_IN[kind.name];
  const words = kind.name === 'chat' ? escapeMarkdown(due.sentence) : due.sentence;
  const givesWay = reply.source === 'built-in' && isEveryday(reply);
  const told = givesWay
    ? { [field]: words, evidence: [], said: [] }
    : { [field]: `${reply[field]}\n\n${words}` };
  const asked = kind.name === 'chat' &&
    due.data.subject === 'habit' && { topics: ['am-i-done'], said: [STUCK_QUESTION] };
  return kind.reply.safeParse({ ...reply, ...told, ...asked, followedUp: due.data }).data ?? reply;
}
