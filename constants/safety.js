export const HELPLINES = 'findahelpline.com';

const HELPLINES_LINK = `[${HELPLINES}](https://${HELPLINES})`;

const crisisReply = (helplines) =>
  "I'm really glad you told me. This matters far more than any habit, and you deserve help " +
  'from a person right now. If you or someone else might be in danger, have taken something or ' +
  'feel seriously unwell, please call your local emergency number now. For free, confidential ' +
  `support in your country, go to ${helplines}. If you can, tell someone you trust and ask them ` +
  'to stay with you.';

/** By safety flag, in Markdown. */
export const SAFETY_REPLIES = {
  crisis: crisisReply(HELPLINES_LINK),
  medical:
    "Thank you for telling me. That's one for a doctor, pharmacist or other clinician, as I " +
    "can't judge it safely from here. Please talk to one before you push through anything, " +
    'change any medication or make a big change to what you eat or drink. If it is severe or ' +
    'getting worse, get urgent care. Your health comes first, and resting is fine: the habit ' +
    'will be here when you are ready.',
};

/** For cards, which show plain text. */
export const PLAIN_CRISIS_REPLY = crisisReply(HELPLINES);

const findAPerson = (helplines) =>
  `If this stays heavy, please talk to someone you trust, a doctor, or a person at ${helplines}.`;

/** Ends a reply to someone who sounds low. */
export const FIND_A_PERSON = findAPerson(HELPLINES_LINK);

export const PLAIN_FIND_A_PERSON = findAPerson(HELPLINES);
