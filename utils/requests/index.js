// A type of coach request is defined by:
//   path, summary    its route, and its title in the OpenAPI document
//   subjectKind      the kind of record that waits for the reply, which is called its subject
//   waitingStatus    the subject's status until then
//   bodyFor(records, subject, now)   what is sent
//   body(parts)      the fields of that, made from `utils/schemas/parts.js`
//   reply(parts)     the reply's own fields, which are stored, exported and restored
//   effects(parts)   optional: fields of the reply that are acted on and not stored
// `utils/schemas/replies.js` adds the fields that every reply has.
import { chat } from './chat.js';
import { insight } from './insight.js';
import { review } from './review.js';

export const COACH_REQUESTS = { chat, insight, review };
