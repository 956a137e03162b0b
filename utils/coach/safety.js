import { CRISIS_PHRASES } from './safety/crisis.js';
import { HARMLESS_PHRASES } from './safety/harmless.js';
import { MEDICAL_PHRASES } from './safety/medical.js';
import { anyPhrase, plainWording } from './safety/wording.js';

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

const HARMLESS = anyPhrase(HARMLESS_PHRASES, 'g');
const CRISIS = anyPhrase(CRISIS_PHRASES);
const MEDICAL = anyPhrase(MEDICAL_PHRASES);

/**
 * Whether English text needs a person rather than a coach: "crisis", "medical" or null.
 * In doubt it refers, since a needless referral costs far less than a missed one.
 */
export function screenText(text) {
  const wording = plainWording(text).replace(HARMLESS, '_');
  if (CRISIS.test(wording)) return 'crisis';
  return MEDICAL.test(wording) ? 'medical' : null;
}
