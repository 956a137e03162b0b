import { chat } from './chat.js';
import { insight } from './insight.js';
import { review } from './review.js';

/** The coach that answers when no model is configured. Each call takes a parsed request body. */
export const builtInCoach = { chat, insight, review };
