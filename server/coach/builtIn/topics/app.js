import { addForgottenDay, archive, setReminder } from '../answers/acting.js';
import { saying } from '../answers/smallTalk.js';

/** Questions about the app and the coach itself. */
export const APP_TOPICS = {
  who: {
    choice: 'What can you do?',
    answer: saying(
      "I'm the built-in coach: a small program, not a person or a chatbot model. I work out what your message is about and answer from your record. I can tell you how your habit is going, check the size of your minimum, help you make a plan, or suggest a next step.",
      "I'm the app's built-in coach, so no person is reading this. Ask me about your habit: a figure, a given day, or whatever is getting in the way.",
      'I am software: the built-in coach. My answers were written in advance, and I fit them to your habit and your record.',
    ),
  },
  backfill: {
    choice: 'I did it but forgot to check in',
    answer: addForgottenDay(
      saying(
        'If you did it, it counts. Open Calendar, tap the day and add the check-in. You can go back as far as a week.',
        'You can still add it: tap that day in Calendar, then Add a check-in. Your streak joins up again.',
        'Calendar takes a check-in for any day in the past week, and it counts the same. Older days stay as they are.',
      ),
    ),
  },
  'fix-check-in': {
    choice: 'How do I correct a check-in?',
    answer: saying(
      'For today, use Edit or Undo on Today. For an earlier day, tap it in Calendar and choose Edit or Delete.',
      'Tap the day in Calendar. Edit changes its difficulty, note or time of day, and Delete removes the check-in.',
      'Any check-in of this habit can be edited or deleted from its day in Calendar. Editing leaves your streak as it is.',
    ),
  },
  'edit-habit': {
    choice: 'How do I edit my habit?',
    answer: saying(
      "Choose Edit habit in Today's menu. Your streak carries on, and each earlier minimum stays in its history.",
      "The name, minimum and full version are all under Edit habit, in Today's menu. Changing them loses nothing.",
      'Open the menu on Today and choose Edit habit. Afterwards, tap the minimum on Today to see its earlier versions.',
    ),
  },
  'end-habit': {
    choice: 'How do I archive my habit?',
    answer: archive(
      saying(
        "Archiving keeps the habit's whole record in Archive and frees you to start the next. If it has not stuck, Set aside does the same, and Delete removes it for good. All three are in Today's menu.",
        "Choose “It stuck — archive” in Today's menu. Its calendar stays readable in Archive, and the editor opens for your next habit.",
        'Open the menu on Today. Archive the habit to keep its days, or delete it to remove them. Each asks you first.',
      ),
    ),
  },
  reminder: {
    choice: 'How do I set a reminder?',
    answer: setReminder(
      saying(
        'Tell me a time when you are free to act on it, and I will get the reminder ready. To turn it off, open Settings from Today.',
        'The reminder and its time are in Settings, which opens from Today. It stays quiet on days when you have already checked in.',
        'You can have one reminder a day, set in Settings or under Edit habit. It rings in the phone app, not in a browser.',
      ),
    ),
  },
  account: {
    choice: 'It’s about my data or account',
    answer: saying(
      'Your data, account and subscription are all in Settings, which opens from Today. Your record is kept on this device, and only what “What the coach knows” lists goes to the server, so that I can answer. Export saves a copy, and Restore brings it to another device.',
      "I can't do that from here, but Settings can: it has export, restore, sign-in, your subscription and Delete all.",
      'Look in Settings, from Today. You can export or delete your data there, and turn off sharing with the coach.',
    ),
  },
  'what-is-minimum': {
    choice: 'What is a minimum version?',
    answer: saying(
      'It is the smallest form of your habit, the one you would do even on a bad day. Doing it counts in full, and anything more is a bonus.',
      'The minimum is what earns a check-in, so it should fit your worst day. The full version is what you do when there is room.',
      'Think of the minimum as the floor: small enough that you never have to ask whether you have it in you. It always counts.',
    ),
  },
  'how-streaks-work': {
    choice: 'How are streaks counted?',
    answer: saying(
      'Your streak is the number of days in a row with a check-in. A day stays open until midnight, and the minimum counts the same as the full version. In Calendar, the shade of a day shows only how hard you rated it.',
      'Each day in a row with a check-in adds one to the streak. After a gap it starts again, while your longest streak and your total stay.',
      "Days turn over at midnight in your habit's time zone. A day that you add in Calendar within a week counts for the streak too.",
    ),
  },
};
