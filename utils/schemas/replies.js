// A reply has two forms, both made from its request's `reply(parts)`: as it is sent and as it is
// stored. The stored form is looser. It is blank while it waits, and it must still restore after
// the limits on what is sent have changed.
import * as z from 'zod/mini';
import { MAX_LENGTH, MAX_STORED } from '../../constants/limits.js';
import { MAX_COUNT } from '../coach/limits.js';
import { COACH_REQUESTS } from '../requests/index.js';
import * as parts from './parts.js';

const { text, filledText, list, optionalList, orNull, described } = parts;

const SENT_PARTS = { ...parts, prose: filledText, label: filledText };

const STORED_PARTS = {
  ...parts,
  prose: () => text(MAX_STORED.prose),
  label: () => text(MAX_STORED.label),
  list: (item) => list(item, MAX_STORED.list),
  orNull: z.nullish,
  optionalList: (item, most) => z.nullish(list(item, most)),
};

const source = z.enum(['model', 'built-in']);

export const sentProposal = z.object({
  type: parts.proposalType,
  minimumVersion: described(
    z.nullish(filledText(MAX_LENGTH.minimum)),
    'Left out when the built-in coach cannot resize the minimum',
  ),
  reason: filledText(MAX_LENGTH.reason),
});

const storedProposal = z.object({
  type: parts.proposalType,
  minimumVersion: z.nullish(text(MAX_LENGTH.minimum)),
  reason: z.nullish(text(MAX_STORED.prose)),
  versionId: parts.id,
  outcome: z.nullish(parts.outcome),
  decidedAt: z.nullish(parts.instant),
});

/** The fields of the backend's reply to a request of this type. */
export const sentReply = (type) => ({
  ...COACH_REQUESTS[type].reply(SENT_PARTS),
  ...COACH_REQUESTS[type].effects?.(SENT_PARTS),
  evidence: described(
    optionalList(parts.coachId, MAX_COUNT.evidence),
    'Ids of the facts that it rests on',
  ),
  proposal: orNull(sentProposal),
  safety: orNull(parts.safety),
  source: orNull(source),
  followedUp: described(
    z.nullish(z.object({ subject: parts.followUpSubject, id: parts.id })),
    'The `data` of the `follow-up` fact, when the reply ends with it',
  ),
});

/** The fields in which a record keeps that reply or the reason why there is none, and who asked. */
export const storedReply = (type) => ({
  ...COACH_REQUESTS[type].reply(STORED_PARTS),
  evidence: z.nullish(list(parts.citedFact, MAX_STORED.list)),
  proposal: z.nullish(storedProposal),
  safety: z.nullish(parts.safety),
  source: z.nullish(source),
  failure: z.nullish(text(MAX_STORED.label)),
  userId: z.nullish(parts.id),
});
