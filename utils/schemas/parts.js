// What shapes are made from. A definition is handed these rather than importing them, so that the
// app can start without zod. A message here finishes a sentence that starts with a field's name.
import * as z from 'zod/mini';
import { DIFFICULTIES, TIMES_OF_DAY } from '../../constants/checkIn.js';
import { MAX_STORED } from '../../constants/limits.js';
import { FOLLOW_UP_SUBJECTS } from '../coach/followUps.js';
import { MAX_COACH_TEXT } from '../coach/limits.js';
import { PROPOSAL_TYPES } from '../coach/proposals.js';
import { isClockTime } from '../days/zones.js';
import { isBlank } from '../text/words.js';

export { z };

/** Zod counts code points, as the app does. */
export const text = (limit) =>
  z.string().check(z.maxLength(limit, `is longer than ${limit} characters`));

export const filledText = (limit) =>
  text(limit).check(z.refine((value) => !isBlank(value), 'is blank'));

export const list = (item, most) =>
  z.array(item).check(z.maxLength(most, `has more than ${most} items`));

// These fill in a field that is left out. A record's optional field takes `z.nullish` instead, so
// that it restores exactly as it was exported.
export const orElse = (schema, value) => z._default(schema, value);
export const orNull = (schema) => orElse(z.nullable(schema), null);
export const optionalList = (item, most) => orElse(list(item, most), []);

/** Adds a description for the OpenAPI document. */
export const described = (schema, description) => schema.check(z.describe(description));

/** Wide enough for any clock that was reset or set wrong. */
const inPossibleYear = z.refine(
  (value) => value >= '1600' && value < '3000',
  'is not in the years 1600 to 2999',
);

/** Other programs write an instant with a space for the T, or with no colon in its offset. */
const inStrictForm = z.overwrite((value) =>
  value.replace(/^(.{10}) /, '$1T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
);

export const id = filledText(100);
export const count = z.int().check(z.minimum(0));
export const day = z.iso.date('is not a real date in the form YYYY-MM-DD').check(inPossibleYear);
export const instant = z
  .string()
  .check(
    inStrictForm,
    z.iso.datetime({ offset: true, error: 'is not an ISO 8601 date and time' }),
    inPossibleYear,
  );
export const clockTime = z.string().check(z.refine(isClockTime, 'is not a time in the form HH:mm'));

export const difficulty = z.literal(DIFFICULTIES, 'is not a whole number from 1 to 5');
export const timeOfDay = z.enum(TIMES_OF_DAY);

/** An id in a coach request or reply, such as a fact's or a topic's. */
export const coachId = filledText(MAX_COACH_TEXT.id);
export const citedFact = z.object({ id: text(MAX_STORED.label), label: text(MAX_STORED.label) });
export const safety = z.enum(['crisis', 'medical']);
export const proposalType = z.enum(PROPOSAL_TYPES);
export const suggestion = z.enum(['none', ...PROPOSAL_TYPES]);
export const followUpSubject = z.enum(FOLLOW_UP_SUBJECTS);
export const outcome = z.enum(['applied', 'declined']);
