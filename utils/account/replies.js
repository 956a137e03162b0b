// Reads the backend's replies. One that does not fit is never stored: an export has to restore.
import { MAX_LENGTH } from '../../constants/limits.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../coach/limits.js';
import { PROPOSAL_TYPES } from '../coach/proposals.js';
import { fitsWithin } from '../text/length.js';
import { isBlank } from '../text/words.js';

const words = (limit) => (value) =>
  typeof value === 'string' && !isBlank(value) && fitsWithin(value, limit);
const oneOf = (choices) => (value) => choices.includes(value);
const optional = (fits) => (value) => value == null || fits(value);
const listOf = (fits, most) => (value) =>
  Array.isArray(value) && value.length <= most && value.every(fits);
const shaped = (shape) => (value) =>
  Object.entries(shape).every(([field, fits]) => fits(value[field]));

const OWN_FIELDS = {
  chat: { text: words(MAX_COACH_TEXT.reply) },
  insight: {
    text: words(MAX_COACH_TEXT.insight),
    frictionTags: listOf(words(MAX_COACH_TEXT.frictionTag), MAX_COUNT.frictionTags),
    suggestion: oneOf(['none', ...PROPOSAL_TYPES]),
  },
  review: {
    patterns: words(MAX_COACH_TEXT.reviewPart),
    frictionPoints: listOf(words(MAX_COACH_TEXT.frictionPoint), MAX_COUNT.frictionPoints),
    adjustment: words(MAX_COACH_TEXT.reviewPart),
    adjustmentType: oneOf([...PROPOSAL_TYPES, 'timing', 'other']),
  },
};

const SHARED_FIELDS = {
  source: optional(oneOf(['model', 'built-in'])),
  safety: optional(oneOf(['crisis', 'medical'])),
  evidence: optional(listOf(words(MAX_COACH_TEXT.id), MAX_COUNT.evidence)),
  remember: optional(listOf(words(MAX_LENGTH.memory), MAX_COUNT.remember)),
  proposal: optional(
    shaped({
      type: oneOf(PROPOSAL_TYPES),
      minimumVersion: optional(words(MAX_LENGTH.minimum)),
      reason: words(MAX_LENGTH.reason),
    }),
  ),
};

/** The failure code for a reply that cannot be stored, or null. */
export function replyFailure(kind, reply) {
  if (!reply) return 'empty_reply';
  if (typeof reply !== 'object') return 'invalid_reply';
  if (reply.refused) return 'refused';
  if (shaped({ ...OWN_FIELDS[kind], ...SHARED_FIELDS })(reply)) return null;
  const [mainField] = Object.keys(OWN_FIELDS[kind]);
  return isBlank(String(reply[mainField] ?? '')) ? 'empty_reply' : 'invalid_reply';
}

/** A sound reply as a record's fields, tied to the facts and the minimum that were sent. */
export function replyFields(kind, reply, { versionId, facts }) {
  const { source = null, safety = null, evidence, proposal } = reply;
  return {
    ...Object.fromEntries(Object.keys(OWN_FIELDS[kind]).map((field) => [field, reply[field]])),
    source,
    safety,
    evidence: [...new Set(evidence)].flatMap((id) => facts.filter((fact) => fact.id === id)),
    proposal: proposal
      ? {
          type: proposal.type,
          minimumVersion: proposal.minimumVersion ?? null,
          reason: proposal.reason,
          versionId,
        }
      : null,
  };
}
