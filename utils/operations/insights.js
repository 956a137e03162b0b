// An insight is asked for when the check-in sheet closes. Until then a preference says that one is
// owed and what the check-in held before, so that closing the app on the sheet loses nothing.
import { coachedAccount } from '../account/access.js';
import { checkInById, habitById, insightOf, preferenceOf } from '../records/select.js';
import { editCheckIn } from './checkIns.js';
import { setPreference } from './preferences.js';
import { queueRequest } from './requests.js';

const OWED = 'insightOwed:';

const detailsOf = ({ difficulty, note }) => ({
  difficulty: difficulty ?? null,
  note: note ?? null,
});

function needsInsight(records, checkIn, before) {
  const { difficulty, note } = detailsOf(checkIn);
  return (
    !insightOf(records, checkIn.id) || difficulty !== before.difficulty || note !== before.note
  );
}

/** `editCheckIn`, for the open sheet. */
export function editInSheet(records, input, { now }) {
  const { checkInId } = input;
  const edited = editCheckIn(records, input);
  const userId = coachedAccount(records, now)?.id;
  if (!userId || preferenceOf(records, OWED + checkInId)) return edited;

  const before = detailsOf(checkInById(records, checkInId));
  const checkIn = checkInById(edited, checkInId);
  if (!needsInsight(edited, checkIn, before)) return edited;
  return setPreference(edited, { id: OWED + checkInId, value: { userId, before }, checkInId });
}

function askAbout(records, { id: checkInId, habitId }, userId, env) {
  const earlier = insightOf(records, checkInId);
  const insight = {
    id: earlier?.id ?? env.newId(),
    checkInId,
    text: '',
    frictionTags: [],
    suggestion: 'none',
    status: 'pending',
    createdAt: new Date(env.now).toISOString(),
    // The coach goes on learning from a proposal that was applied or declined.
    proposal: earlier?.proposal?.outcome ? earlier.proposal : null,
  };
  const insights = earlier
    ? records.insights.map((other) => (other === earlier ? insight : other))
    : [...records.insights, insight];
  const request = { userId, type: 'insight', habitId, subjectId: insight.id };
  return queueRequest({ ...records, insights }, request, env);
}

/** Asks for the check-in's insight, if it has none or its difficulty or note has changed. */
export function closeSheet(records, { checkInId }, env) {
  const owed = preferenceOf(records, OWED + checkInId);
  if (!owed) return records;
  const closed = setPreference(records, { id: OWED + checkInId, value: null });
  const checkIn = checkInById(records, checkInId);
  const isWanted =
    coachedAccount(records, env.now)?.id === owed.userId &&
    habitById(records, checkIn.habitId).status === 'active' &&
    needsInsight(records, checkIn, owed.before);
  return isWanted ? askAbout(closed, checkIn, owed.userId, env) : closed;
}

/** For the start of the app: does what closing a sheet that was left open would have done. */
export const closeAbandonedSheets = (records, _input, env) =>
  records.preferences
    .filter(({ id }) => id.startsWith(OWED))
    .reduce((left, { checkInId }) => closeSheet(left, { checkInId }, env), records);
