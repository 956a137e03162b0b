// The ways in which people word each intent, matched against `meaningOf` their message.
export { ADVICE, CHAT } from './conversation.js';
export { RECORD } from './record.js';
export { SIZE } from './size.js';
