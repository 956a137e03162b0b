// A kind is what the pipeline needs to know about chat, insights or reviews:
//   name, request, reply   its name and schemas
//   draft                  the schema of what the model writes
//   task                   its part of the model's instructions
//   newWords(body)         the user's text that this request is about, as a list
//   fixedReply(flag)       the reply to a safety flag, or null to coach as usual
//   textsOf(reply)         what the user will read
//   problemsOf(reply, body) its own checks
//   finish(reply, body)    last touches to a reply from either coach
import * as z from 'zod/mini';
import { MAX_LENGTH } from '../../../constants/limits.js';
import { SAFETY_REPLIES, screenText } from '../../../utils/coach/safety.js';
import { filledText, orNull } from '../../../utils/schemas/parts.js';
import { sentProposal } from '../../../utils/schemas/replies.js';

// A model is told what is wrong with its draft in zod's words, and zod/mini starts with none.
z.config(z.locales.en());

/** A model must name the new minimum. It does not write `source`, nor the fields in `omitted`. */
export const draftOf = (reply, omitted = {}) =>
  z.extend(z.omit(reply, { source: true, ...omitted }), {
    proposal: orNull(z.extend(sentProposal, { minimumVersion: filledText(MAX_LENGTH.minimum) })),
  });

/** Cards show plain text, so a link is reduced to its words. */
export const PLAIN_CRISIS_REPLY = SAFETY_REPLIES.crisis.replace(/\[(.+?)\]\(.+?\)/g, '$1');

export const NOTE_REFERRAL =
  'Something you noted about your health is one for a doctor or other clinician. ' +
  'Please ask one before pushing on, and rest if you need to.';

export const notesOf = (checkIns) => checkIns.map(({ note }) => note).filter(Boolean);

/** A worrying note from an earlier day is not answered again, but it still rules out asking more. */
export const mindingNotes = (body) => ({
  ...body,
  healthFlag: body.healthFlag || notesOf(body.checkIns).some(screenText),
});
