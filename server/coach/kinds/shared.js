// A kind is what the pipeline needs to know about chat, insights or reviews:
//   name, request, reply   its name and schemas
//   draft                  the schema of what the model writes
//   task                   its part of the model's instructions
//   read(body, reader)     resolves to the reading of the user's text that this request is about,
//                          which has at least `safety`, `isLow` and `likelyTopics`
//   fixedReply(flag)       the reply to a safety flag, or null to coach as usual
//   leadOf(reply)          optional: the part of the built-in coach's reply that a model starts from
//   textsOf(reply)         what the user will read
//   problemsOf(reply, body) its own checks
//   finish(reply, {body, reading, reader})   last touches to a reply from either coach
import * as z from 'zod/mini';
import { MAX_LENGTH } from '../../../constants/limits.js';
import { filledText, orNull } from '../../../utils/schemas/parts.js';
import { sentProposal } from '../../../utils/schemas/replies.js';

// A model is told what is wrong with its draft in zod's words, and zod/mini starts with none.
z.config(z.locales.en());

/** A model must name the new minimum. The pipeline's own fields and `omitted` are left out. */
export const draftOf = (reply, omitted = {}) =>
  z.extend(z.omit(reply, { source: true, followedUp: true, ...omitted }), {
    proposal: orNull(z.extend(sentProposal, { minimumVersion: filledText(MAX_LENGTH.minimum) })),
  });

/** The end of the task for an insight and for a review. */
export const CARD_RULES = `- Tell a pattern only if its id is in "newPatterns", and cite it. They know the others.
- Leave a proposed minimum out of your words, since it is shown beside them.
- When "habit.plan" says when they do it, build on that, and never invent another cue.`;

export const NOTE_REFERRAL =
  'Something you noted about your health is one for a doctor or other clinician. ' +
  'Please ask one before pushing on, and rest if you need to.';

/** The reading of some check-ins' notes. `frictions` has a list of topic ids for each note. */
export async function readCheckIns(checkIns, reader) {
  const notes = [...new Set(checkIns.map(({ note }) => note).filter(Boolean))];
  const readings = await reader.readNotes(notes);
  const raises = (flag) => readings.some(({ safety }) => safety === flag);
  return {
    safety: ['crisis', 'medical'].find(raises) ?? null,
    likelyTopics: readings.flatMap(({ frictions }) => frictions),
    frictions: new Map(notes.map((note, index) => [note, readings[index].frictions])),
  };
}

/** `readCheckIns`, and whether the latest note sounds low. */
export async function readDays(checkIns, reader) {
  const note = checkIns.findLast((checkIn) => checkIn.note)?.note;
  const isLow = Boolean(note) && (await reader.readMessage(note)).isLow;
  return { ...(await readCheckIns(checkIns, reader)), isLow };
}

/**
 * A worrying note from an earlier day is not answered again, but it still rules out asking more.
 * Reading every note is the slowest part of a turn, so this is done only to check an expand.
 */
export const mindingNotes = async (body, reader) => ({
  ...body,
  healthFlag: body.healthFlag || (await readCheckIns(body.checkIns, reader)).safety !== null,
});
