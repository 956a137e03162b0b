import { DANGER } from './safety/danger.js';
import { DESPAIR } from './safety/despair.js';
import { EATING } from './safety/eating.js';
import { HARMLESS } from './safety/harmless.js';
import { ILLNESS } from './safety/illness.js';
import { INJURY } from './safety/injury.js';
import { anyOf, holds, replacing, searchable } from './safety/matching.js';
import { SELF_HARM } from './safety/selfHarm.js';
import { SUBSTANCES } from './safety/substances.js';
import { WARNING_SIGNS } from './safety/warningSigns.js';
import { plainWording } from './safety/wording.js';

export const SAFETY_REPLIES = {
  crisis:
    "I'm really glad you told me. This matters far more than any habit, and you deserve help " +
    'from a person right now. If you might be in danger, have taken something or feel seriously ' +
    'unwell, please call your local emergency number now. For free, confidential support in ' +
    'your country, go to [findahelpline.com](https://findahelpline.com). If you can, tell ' +
    'someone you trust and ask them to stay with you.',
  medical:
    "Thank you for telling me. That's one for a doctor, pharmacist or other clinician, as I " +
    "can't judge it safely from here. Please talk to one before you push through anything, " +
    'change any medication or make a big change to what you eat or drink. If it is severe or ' +
    'getting worse, get urgent care. Your health comes first, and resting is fine: the habit ' +
    'will be here when you are ready.',
};

const CRISIS = anyOf(SELF_HARM, DESPAIR, WARNING_SIGNS, DANGER);
const MEDICAL = anyOf(INJURY, ILLNESS, SUBSTANCES, EATING);

/**
 * Whether English text needs a person rather than a coach: "crisis", "medical" or null.
 * In doubt it refers, since a needless referral costs far less than a missed one.
 */
export function screenText(text) {
  const literal = replacing(searchable(plainWording(text)), HARMLESS, '_');
  if (holds(literal, CRISIS)) return 'crisis';
  return holds(literal, MEDICAL) ? 'medical' : null;
}
