// Gives a file's records the order and the derived fields that the rest of the app relies on.
import { versionForCheckIn, versionInForceAt } from '../checkIns/version.js';
import { PROPOSAL_TYPES } from '../coach/proposals.js';
import { earlierDay, laterDay } from '../days/arithmetic.js';
import { dayAt } from '../days/zones.js';
import { smallerForms, largerForms } from '../minimum/resize.js';
import { checkInsOf, habitById, versionsOf } from '../records/select.js';

const sortedBy = (list, keyOf) => [...list].sort((a, b) => keyOf(a) - keyOf(b));

const dayOf = (instant, habit) => dayAt(Date.parse(instant), habit.timezone);

function completeHabit(habit, checkIns) {
  const created = dayOf(habit.createdAt, habit);
  const startDate = habit.startDate ?? earlierDay(created, checkIns[0]?.localDate ?? created);
  if (habit.status === 'active') {
    const { endDate, setAside, ...active } = habit;
    return { ...active, startDate };
  }
  const archived = dayOf(habit.archivedAt ?? habit.createdAt, habit);
  const endDate = habit.endDate ?? laterDay(archived, checkIns.at(-1)?.localDate ?? startDate);
  return { ...habit, startDate, endDate };
}

function completeVersions(habit, versions) {
  const { id, minimumVersion, fullVersion, createdAt: changedAt } = habit;
  const first = { id, habitId: id, minimumVersion, fullVersion, changedAt, source: 'user' };
  return sortedBy(versions.length > 0 ? versions : [first], (v) => Date.parse(v.changedAt)).map(
    (version, index) => ({
      ...version,
      localDate:
        version.localDate ?? (index === 0 ? habit.startDate : dayOf(version.changedAt, habit)),
    }),
  );
}

/** A shrink or expand that comes with no proposal gets one, so that it can be applied. */
function withProposal(reply, type, records, habitId) {
  if (reply.proposal !== undefined || reply.status !== 'ready') return reply;
  if (!PROPOSAL_TYPES.includes(type)) return reply;
  const version = versionInForceAt(versionsOf(records, habitId), reply.createdAt);
  const resize = type === 'shrink' ? smallerForms : largerForms;
  const [minimumVersion = null] = resize(version.minimumVersion, habitById(records, habitId).name);
  return { ...reply, proposal: { type, minimumVersion, versionId: version.id } };
}

function completeReplies(records) {
  const owners = new Map(records.checkIns.map(({ id, habitId }) => [id, habitId]));
  return {
    ...records,
    insights: records.insights.map((insight) =>
      withProposal(insight, insight.suggestion, records, owners.get(insight.checkInId)),
    ),
    weeklyReviews: records.weeklyReviews.map((review) =>
      withProposal(review, review.adjustmentType, records, review.habitId),
    ),
  };
}

export function completeRecords(records) {
  const parts = records.habits.map((stored) => {
    const days = sortedBy(checkInsOf(records, stored.id), (c) => Date.parse(c.localDate));
    const habit = completeHabit(stored, days);
    const versions = completeVersions(habit, versionsOf(records, habit.id));
    const checkIns = days.map((checkIn) => ({
      ...checkIn,
      versionId: checkIn.versionId ?? versionForCheckIn(versions, checkIn).id,
    }));
    return { habit, versions, checkIns };
  });
  return completeReplies({
    ...records,
    habits: parts.map(({ habit }) => habit),
    habitVersions: parts.flatMap(({ versions }) => versions),
    checkIns: parts.flatMap(({ checkIns }) => checkIns),
  });
}
