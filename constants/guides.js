/** In a reply's `said`, this comes before the name of the question that it asked. */
export const GUIDE_MARK = 'guide.';

/** The messages that start each guided conversation, and the one that leaves any of them. */
export const GUIDE_CHOICES = {
  firstTalk: 'Help me set this habit up',
  plan: 'Help me make a plan',
  comeBack: 'Help me get back into it',
  leave: 'Let’s stop here',
};
