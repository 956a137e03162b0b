import { z } from 'zod';
import { TIMES_OF_DAY } from '../../constants/checkIn.js';
import { MAX_LENGTH } from '../../constants/limits.js';
import { isDay } from '../days/arithmetic.js';
import { isClockTime } from '../days/zones.js';
import { fitsWithin } from '../text/length.js';
import { isBlank } from '../text/words.js';

// The web build's content security policy forbids the code that zod would otherwise generate.
z.config({ jitless: true });

// The coach's own text has no limit that a user meets. These keep any record within a stored page.
const MAX_REPLY_LENGTH = 8000;
const MAX_LABEL_LENGTH = 500;
const MAX_LIST_LENGTH = 50;

const text = (limit) =>
  z.string().refine((value) => fitsWithin(value, limit), `is longer than ${limit} characters`);
const filledText = (limit) => text(limit).refine((value) => !isBlank(value), 'is blank');
const listOf = (item) => z.array(item).max(MAX_LIST_LENGTH);

const id = filledText(100);
const label = text(MAX_LABEL_LENGTH);
const reply = text(MAX_REPLY_LENGTH);
const day = z.string().refine(isDay, 'is not a real date in the form YYYY-MM-DD');
const instant = z.iso.datetime({ offset: true, error: 'is not an ISO 8601 date and time' });
const flag = z.boolean().nullish();
const requestStatus = z.enum(['pending', 'ready', 'failed']);

const minimumFields = {
  minimumVersion: filledText(MAX_LENGTH.minimum),
  fullVersion: text(MAX_LENGTH.minimum).nullish(),
};

const replyFields = {
  createdAt: instant,
  source: z.enum(['model', 'built-in']).nullish(),
  safety: z.enum(['crisis', 'medical']).nullish(),
  evidence: listOf(z.object({ id: label, label })).nullish(),
  failure: label.nullish(),
  proposal: z
    .object({
      type: z.enum(['shrink', 'expand']),
      minimumVersion: text(MAX_LENGTH.minimum).nullish(),
      reason: reply.nullish(),
      versionId: id,
      outcome: z.enum(['applied', 'declined']).nullish(),
      decidedAt: instant.nullish(),
    })
    .nullish(),
};

const habit = z.object({
  id,
  name: filledText(MAX_LENGTH.name),
  ...minimumFields,
  status: z.enum(['active', 'archived']),
  createdAt: instant,
  archivedAt: instant.nullish(),
  reflection: text(MAX_LENGTH.reflection).nullish(),
  reminderTime: z.string().refine(isClockTime, 'is not a time in the form HH:mm').nullish(),
  timezone: filledText(100),
  startDate: day.nullish(),
  endDate: day.nullish(),
  zoneSwitchDate: day.nullish(),
  memories: listOf(z.object({ id, text: text(MAX_LENGTH.memory), createdAt: instant })).nullish(),
});

const habitVersion = z.object({
  id,
  habitId: id,
  ...minimumFields,
  changedAt: instant,
  localDate: day.nullish(),
  source: z.enum(['user', 'coach_suggestion']),
  reason: text(MAX_LENGTH.reason).nullish(),
});

const checkIn = z.object({
  id,
  habitId: id,
  versionId: id.nullish(),
  localDate: day,
  createdAt: instant,
  difficulty: z.literal([1, 2, 3, 4, 5], 'is not a whole number from 1 to 5').nullish(),
  note: text(MAX_LENGTH.note).nullish(),
  timeOfDay: z.enum(TIMES_OF_DAY),
  backfilled: z.boolean(),
  timeOfDayChosen: flag,
  didFull: flag,
});

const insight = z.object({
  id,
  checkInId: id,
  text: reply,
  frictionTags: listOf(label),
  suggestion: z.enum(['none', 'shrink', 'expand']),
  status: requestStatus,
  ...replyFields,
});

const coachMessage = z.object({
  id,
  habitId: id,
  role: z.enum(['user', 'coach']),
  text: reply,
  status: z.enum(['sending', 'sent', 'failed']),
  replyTo: id.nullish(),
  ...replyFields,
});

const weeklyReview = z.object({
  id,
  habitId: id,
  weekStart: day,
  patterns: reply,
  frictionPoints: listOf(label),
  adjustment: reply,
  adjustmentType: z.enum(['shrink', 'expand', 'timing', 'other']),
  status: requestStatus,
  tooFewCheckIns: flag,
  ...replyFields,
});

export const RECORD_SCHEMAS = {
  habits: habit,
  habitVersions: habitVersion,
  checkIns: checkIn,
  insights: insight,
  coachMessages: coachMessage,
  weeklyReviews: weeklyReview,
};
