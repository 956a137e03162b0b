// A kind is what the pipeline needs to know about chat, insights or reviews:
//   name, request, reply   its name and schemas
//   draft                  the schema of what the model writes
//   task                   its part of the model's instructions
//   newWords(body)         the user's text that this request is about, as a list
//   fixedReply(flag)       the reply to a safety flag, or null to coach as usual
//   textsOf(reply)         what the user will read
//   problemsOf(reply, body) its own checks
//   finish(reply, body)    last touches to a reply from either coach
import { z } from 'zod';
import { MAX_LENGTH } from '../../../constants/limits.js';
import { SAFETY_REPLIES, screenText } from '../../../utils/coach/safety.js';
import { proposal, wordsUpTo } from '../schemas.js';

/** A model must name the new minimum, and may leave out a shared field that would be empty. */
export const draftOf = (reply, fields = {}) =>
  z.object({
    ...reply.omit({ source: true }).shape,
    evidence: reply.shape.evidence.default([]),
    proposal: proposal
      .extend({ minimumVersion: wordsUpTo(MAX_LENGTH.minimum) })
      .nullable()
      .default(null),
    safety: reply.shape.safety.default(null),
    ...fields,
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
