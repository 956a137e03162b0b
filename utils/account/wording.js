import { PLANS } from '../../constants/plans.js';
import { MAX_COUNT } from '../coach/limits.js';
import { CACHE_DAYS } from './access.js';

/** Who receives what is sent to the coach, as a sentence. */
export const recipientSentence = (recipient) =>
  recipient === 'built-in'
    ? 'It goes to this app’s server, where the built-in coach answers. No AI model receives it.'
    : `It goes to this app’s server, which passes it to the AI model at ${recipient}.`;

/** What the user agrees to before anything goes to the coach. */
export const consentStatement = (recipient) =>
  [
    `To answer, the coach is sent your habit with its plan and reminder, figures from your record, your last ${MAX_COUNT.checkIns} check-ins with their notes, any older note that you ask about, your last ${MAX_COUNT.messages} messages and what it remembers about you.`,
    'What it remembers carries to your next habit. So does what worked: your last habit’s name, how it ended, its days done, its best minimum and its usual time.',
    `${recipientSentence(recipient)} The server keeps the replies for 30 days. You can turn this off in Settings.`,
  ].join('\n\n');

/** Which coach a subscriber would get. `recipient` is missing until the backend has answered. */
export function coachDescription(recipient) {
  if (!recipient)
    return 'The server has a built-in coach or an AI model. You are told which before you subscribe.';
  return recipient === 'built-in'
    ? 'This server has the built-in coach, not an AI model. It fits prepared answers to your record.'
    : `This server’s coach is an AI model at ${recipient}.`;
}

/** Why someone who has paid has no premium just now. Null for any other `standingOf`. */
export function delayedPremiumNotice(account, standing) {
  if (standing === 'unconfirmed') {
    return `Free for now: your premium could not be confirmed for ${CACHE_DAYS} days. It comes back by itself once the server can be reached.`;
  }
  if (standing !== 'waiting') return null;
  const plan = PLANS.find(({ id }) => id === account.waitingPlanId);
  return `Your ${plan?.title ?? 'new'} plan starts as soon as the server can be reached.`;
}

/** What a deletion that waits for its user has left at the backend. */
export const heldHistorySentence = ({ email }) =>
  email
    ? `The server still holds coach history for ${email}.`
    : 'The server may still hold coach history for the account that made the file you restored.';
