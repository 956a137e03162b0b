import { z } from 'zod';
import { TIMES_OF_DAY } from '../../constants/checkIn.js';
import { MAX_LENGTH } from '../../constants/limits.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../../utils/coach/limits.js';
import { PROPOSAL_TYPES } from '../../utils/coach/proposals.js';
import { isBlank } from '../../utils/text/words.js';

const MAX_DATA_FIELDS = 12;

// Zod counts code points, as the app does.
const textUpTo = (limit) => z.string().max(limit);

export const wordsUpTo = (limit) =>
  textUpTo(limit).refine((text) => !isBlank(text), 'Must not be empty');

const orNull = (schema) => schema.nullable().default(null);
const listOf = (schema, most) => z.array(schema).max(most).default([]);

const id = wordsUpTo(MAX_COACH_TEXT.id);
const day = z.iso.date();
const count = z.int().min(0);
const proposalType = z.enum(PROPOSAL_TYPES);
const resizing = z.enum(['none', ...PROPOSAL_TYPES]);
const safety = z.enum(['crisis', 'medical']);

const habit = z.object({
  name: textUpTo(MAX_LENGTH.name),
  minimumVersion: textUpTo(MAX_LENGTH.minimum),
  fullVersion: orNull(textUpTo(MAX_LENGTH.minimum)),
});

const checkIn = z.object({
  localDate: day,
  difficulty: orNull(z.int().min(1).max(5)),
  note: orNull(textUpTo(MAX_LENGTH.note)),
  timeOfDay: orNull(z.enum(TIMES_OF_DAY)).describe('Null when it is not known'),
});

const hints = z.object({
  averageDifficulty: orNull(z.number().min(1).max(5)).describe('Of the last 7 check-ins'),
  ratedCheckIns: count.max(7).default(0),
  missedDays: count.max(7).default(0).describe('Of the last `daysCounted` days'),
  daysCounted: count.max(7).default(7),
  streak: count.default(0),
  daysOnMinimum: count.default(0),
  favours: resizing.default('none'),
});

const fact = z.object({
  id,
  label: textUpTo(MAX_COACH_TEXT.factLabel),
  sentence: textUpTo(MAX_COACH_TEXT.factSentence),
  data: z
    .record(id, z.union([z.number(), z.boolean(), textUpTo(MAX_LENGTH.minimum)]).nullable())
    .refine((data) => Object.keys(data).length <= MAX_DATA_FIELDS, 'Has too many fields')
    .default({}),
});

const message = z.object({
  role: z.enum(['user', 'coach']),
  text: textUpTo(MAX_COACH_TEXT.reply),
  safety: orNull(safety),
  proposal: orNull(
    z.object({
      type: proposalType,
      minimumVersion: orNull(textUpTo(MAX_LENGTH.minimum)),
      outcome: orNull(z.enum(['applied', 'declined'])),
    }),
  ),
});

const request = z.object({
  habitId: id,
  today: orNull(day),
  habit,
  facts: listOf(fact, MAX_COUNT.facts),
  hints,
  checkIns: listOf(checkIn, MAX_COUNT.checkIns).describe('Oldest first'),
  memories: listOf(textUpTo(MAX_LENGTH.memory), MAX_COUNT.memories),
  declined: listOf(proposalType, PROPOSAL_TYPES.length).describe('In the last 7 days'),
  healthFlag: z.boolean().default(false).describe('A reply of the last 14 days had a safety flag'),
});

export const chatRequest = request.extend({
  habit: orNull(habit),
  hints: orNull(hints),
  text: wordsUpTo(MAX_LENGTH.message),
  messages: listOf(message, MAX_COUNT.messages).describe('Those before `text`, oldest first'),
});

export const insightRequest = request.extend({
  checkIn: checkIn.extend({ didFull: z.boolean().default(false) }),
  previousInsight: orNull(textUpTo(MAX_COACH_TEXT.insight)),
});

export const reviewRequest = request.extend({
  weekStart: day,
  checkIns: listOf(checkIn, 7).describe('Those of the week, oldest first'),
  previousAdjustment: orNull(textUpTo(MAX_COACH_TEXT.reviewPart)),
});

export const proposal = z.object({
  type: proposalType,
  minimumVersion: wordsUpTo(MAX_LENGTH.minimum)
    .nullish()
    .describe('Left out when the built-in coach cannot resize the minimum'),
  reason: wordsUpTo(MAX_LENGTH.reason),
});

const reply = z.object({
  evidence: z.array(id).max(MAX_COUNT.evidence).describe('Ids of the facts that it rests on'),
  proposal: proposal.nullable(),
  safety: safety.nullable(),
  source: z.enum(['model', 'built-in']),
});

export const chatReply = z.object({
  text: wordsUpTo(MAX_COACH_TEXT.reply),
  remember: z.array(wordsUpTo(MAX_LENGTH.memory)).max(MAX_COUNT.remember),
  ...reply.shape,
});

export const insightReply = z.object({
  text: wordsUpTo(MAX_COACH_TEXT.insight),
  frictionTags: z.array(wordsUpTo(MAX_COACH_TEXT.frictionTag)).max(MAX_COUNT.frictionTags),
  suggestion: resizing,
  ...reply.shape,
});

export const reviewReply = z.object({
  patterns: wordsUpTo(MAX_COACH_TEXT.reviewPart),
  frictionPoints: z.array(wordsUpTo(MAX_COACH_TEXT.frictionPoint)).max(MAX_COUNT.frictionPoints),
  adjustment: wordsUpTo(MAX_COACH_TEXT.reviewPart),
  adjustmentType: z.enum([...PROPOSAL_TYPES, 'timing', 'other']),
  ...reply.shape,
});
