// The bodies of the three coach requests. Nothing else about the user leaves the device for them.
import { GUIDE_MARK } from '../../constants/guides.js';
import { MAX_LENGTH } from '../../constants/limits.js';
import { countBefore } from '../checkIns/lookup.js';
import { knownTimeOfDay } from '../checkIns/timeOfDay.js';
import { addDays, mondayOf } from '../days/arithmetic.js';
import { todayFor } from '../days/habitDays.js';
import { checkInsOf, habitById, messagesOf, planTextOf } from '../records/select.js';
import { clip } from '../text/length.js';
import { openingsFor } from './actions.js';
import { mayAskForNotes, notesAskedAbout } from './askedNotes.js';
import { factsFor, factsForWeek } from './facts.js';
import { followUpFacts } from './followUps.js';
import { hintsFor, hintsThrough } from './hints.js';
import { MAX_COACH_TEXT, MAX_COUNT } from './limits.js';
import { longViewFacts } from './longViewFacts.js';
import { replyOnOffer } from './offer.js';
import { periodFacts } from './periodFacts.js';
import { PROPOSAL_TYPES, restraintsFor } from './proposals.js';
import { checkInsOfWeek } from './reviewWeeks.js';
import { restingChanges, saidIn, writtenSoFar } from './saidBefore.js';

/** The newest messages go whole until they fill this many characters. Older ones go as a start. */
const WHOLE_MESSAGES_LENGTH = 2400;
const OLD_MESSAGE_LENGTH = 120;

const QUESTION_OPEN_MS = 6 * 60 * 60_000;

const clipOrNull = (text, limit) => (text ? clip(text, limit) : null);

const previousTexts = (replies, field) =>
  replies
    .slice(-MAX_COUNT.previousTexts)
    .map((reply) => clip(reply[field], MAX_COACH_TEXT.previous));

const sentCheckIn = (checkIn) => ({
  localDate: checkIn.localDate,
  difficulty: checkIn.difficulty ?? null,
  note: clipOrNull(checkIn.note, MAX_LENGTH.note),
  timeOfDay: knownTimeOfDay(checkIn),
});

function sentMessage({ id, role, text, proposal, safety, topics, said }, limit, offeredId) {
  const message = { role, text: clip(text, limit) };
  if (safety) message.safety = safety;
  if (topics?.length) message.topics = topics;
  if (said?.length) message.said = said;
  if (proposal) {
    message.proposal = {
      type: proposal.type,
      minimumVersion: clipOrNull(proposal.minimumVersion, MAX_LENGTH.minimum),
      outcome: proposal.outcome ?? (id === offeredId ? null : 'lapsed'),
    };
  }
  return message;
}

/**
 * The conversation that `message` continues. Messages written offline are all stored before their
 * replies, so each reply is put back after the message that it answers.
 */
function conversationBefore(thread, message) {
  const position = thread.indexOf(message);
  const earlier = thread
    .slice(0, position)
    .filter(({ status }) => status !== 'failed')
    .slice(-MAX_COUNT.messages);
  const ids = new Set(earlier.map(({ id }) => id));
  const replies = thread.filter(({ replyTo }) => ids.has(replyTo));
  return earlier
    .filter(({ replyTo }) => !ids.has(replyTo))
    .flatMap((item) => [item, ...replies.filter(({ replyTo }) => replyTo === item.id)])
    .slice(-MAX_COUNT.messages);
}

/** A guide's question lapses, so that what the user writes much later is not taken as its answer. */
function asOfMessage(earlier, { createdAt }) {
  const hasLapsed = Date.parse(createdAt) - Date.parse(earlier.createdAt) > QUESTION_OPEN_MS;
  return hasLapsed
    ? { ...earlier, said: earlier.said?.filter((mark) => !mark.startsWith(GUIDE_MARK)) }
    : earlier;
}

function sentMessages(messages, offeredId) {
  const sent = [];
  let room = WHOLE_MESSAGES_LENGTH;
  for (const message of [...messages].reverse()) {
    const limit = Math.min(MAX_COACH_TEXT.reply, Math.max(room, OLD_MESSAGE_LENGTH));
    sent.unshift(sentMessage(message, limit, offeredId));
    room -= sent[0].text.length;
  }
  return sent;
}

function aboutHabit(records, habitId, now) {
  const habit = habitById(records, habitId);
  return {
    habitId,
    today: todayFor(habit, now),
    habit: {
      name: clip(habit.name, MAX_LENGTH.name),
      minimumVersion: clip(habit.minimumVersion, MAX_LENGTH.minimum),
      fullVersion: clipOrNull(habit.fullVersion, MAX_LENGTH.minimum),
      plan: clipOrNull(planTextOf(records, habitId), MAX_LENGTH.plan),
    },
    memories: (habit.memories ?? [])
      .slice(-MAX_COUNT.memories)
      .map((memory) => clip(memory.text, MAX_LENGTH.memory)),
    ...restraintsFor(records, habitId, now),
  };
}

/** `messageId` is the stored user message to be answered. */
export function chatBody(records, messageId, now) {
  const message = records.coachMessages.findLast(({ id }) => id === messageId);
  const { habitId } = message;
  return {
    ...aboutHabit(records, habitId, now),
    ...openingsFor(records, habitId, now),
    text: clip(message.text, MAX_LENGTH.message),
    askedNotes: mayAskForNotes(message.text)
      ? notesAskedAbout(
          checkInsOf(records, habitId),
          message.text,
          todayFor(habitById(records, habitId), now),
        ).map(sentCheckIn)
      : [],
    messages: sentMessages(
      conversationBefore(messagesOf(records, habitId), message).map((earlier) =>
        asOfMessage(earlier, message),
      ),
      replyOnOffer(records, habitId, now)?.id,
    ),
    checkIns: checkInsOf(records, habitId).slice(-MAX_COUNT.checkIns).map(sentCheckIn),
    hints: hintsFor(records, habitId, now),
    facts: [
      ...periodFacts(records, habitId, message.text, now),
      ...factsFor(records, habitId, now),
      ...followUpFacts(records, habitId, 'chat', now),
    ],
  };
}

/** `checkIn` is the new one, and `checkIns` are those before it. */
export function insightBody(records, checkInId, now) {
  const checkIn = records.checkIns.findLast(({ id }) => id === checkInId);
  const { habitId } = checkIn;
  const all = checkInsOf(records, habitId);
  const earlier = all.slice(0, countBefore(all, checkIn.localDate)).slice(-MAX_COUNT.checkIns);
  const written = writtenSoFar(records, habitId);
  return {
    ...aboutHabit(records, habitId, now),
    checkIn: {
      ...sentCheckIn(checkIn),
      didFull: checkIn.didFull ?? false,
      backfilled: checkIn.backfilled,
    },
    checkIns: earlier.map(sentCheckIn),
    previousInsights: previousTexts(written.insight, 'text'),
    said: saidIn(written),
    resting: restingChanges(records, { type: 'insight', habitId, written }, now),
    hints: hintsFor(records, habitId, now),
    facts: [
      ...factsFor(records, habitId, now),
      ...longViewFacts(records, checkIn),
      ...followUpFacts(records, habitId, 'insight', now),
    ],
  };
}

/** `checkIns` are the week's, and the hints are as they stood at its end. */
export function reviewBody(records, habitId, weekStart, now) {
  const written = writtenSoFar(records, habitId);
  const isLatest = addDays(weekStart, 7) >= mondayOf(todayFor(habitById(records, habitId), now));
  return {
    ...aboutHabit(records, habitId, now),
    weekStart,
    checkIns: checkInsOfWeek(records, habitId, weekStart).map(sentCheckIn),
    previousAdjustments: previousTexts(written.review, 'adjustment'),
    said: saidIn(written),
    // A week that is reviewed late says little about what size fits now.
    resting: isLatest
      ? restingChanges(records, { type: 'review', habitId, written }, now)
      : PROPOSAL_TYPES,
    hints: hintsThrough(records, habitId, addDays(weekStart, 6)),
    facts: [
      ...factsForWeek(records, habitId, weekStart, now),
      ...(isLatest ? followUpFacts(records, habitId, 'review', now) : []),
    ],
  };
}
