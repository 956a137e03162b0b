import { MAX_COUNT } from '../coach/limits.js';

/** Who receives what is sent to the coach, as a sentence. */
export const recipientSentence = (recipient) =>
  recipient === 'built-in'
    ? 'It goes to this app’s server, where the built-in coach answers. No AI model receives it.'
    : `It goes to this app’s server, which passes it to the AI model at ${recipient}.`;

/** What the user agrees to before anything goes to the coach. */
export const consentStatement = (recipient) =>
  [
    `To answer, the coach is sent your habit and its plan, figures from your record, your last ${MAX_COUNT.checkIns} check-ins with their notes, your last ${MAX_COUNT.messages} messages and what it remembers about you.`,
    'What it remembers carries to your next habit. So does what worked: your last habit’s name, how it ended, its days done, its best minimum and its usual time.',
    recipientSentence(recipient),
    'The server keeps the replies for 30 days. You can turn this off in Settings.',
  ].join('\n\n');
