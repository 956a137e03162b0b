import { BACKFILL_DAYS, MAX_LENGTH } from '../../constants/limits.js';
import { actionShape } from '../coach/actions.js';
import { chatBody } from '../coach/context.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../coach/limits.js';
import { sentCheckIn, sentHabit, sentHints, sharedBody } from './sharedBody.js';

/** The coach's notes on a reply. They come back to it with that message in later requests. */
const coachNotes = ({ coachId, optionalList, described }) => ({
  topics: described(optionalList(coachId, MAX_COUNT.topics), 'What the message was read as'),
  said: described(optionalList(coachId, MAX_COUNT.said), 'The wordings and tactics that were used'),
});

function sentMessage(parts) {
  const { z, text, safety, proposalType, outcome, orNull } = parts;
  return z.object({
    role: z.enum(['user', 'coach']),
    text: text(MAX_COACH_TEXT.reply),
    safety: orNull(safety),
    proposal: orNull(
      z.object({
        type: proposalType,
        minimumVersion: orNull(text(MAX_LENGTH.minimum)),
        outcome: orNull(z.enum([...outcome.options, 'lapsed'])),
      }),
    ),
    ...coachNotes(parts),
  });
}

export const chat = {
  path: '/coach/messages',
  summary: 'Ask the coach',
  subjectKind: 'coachMessages',
  waitingStatus: 'sending',

  bodyFor: (records, { id }, now) => chatBody(records, id, now),

  body(parts) {
    const { filledText, day, clockTime, optionalList, orNull, described } = parts;
    return {
      ...sharedBody(parts),
      habit: orNull(sentHabit(parts)),
      hints: orNull(sentHints(parts)),
      text: filledText(MAX_LENGTH.message),
      reminderTime: orNull(clockTime),
      openDays: described(optionalList(day, BACKFILL_DAYS + 1), 'Those that can take a check-in'),
      askedNotes: described(
        optionalList(sentCheckIn(parts), MAX_COUNT.askedNotes),
        'The check-ins whose notes `text` asks about, oldest first',
      ),
      messages: described(
        optionalList(sentMessage(parts), MAX_COUNT.messages),
        'Those before `text`, oldest first',
      ),
    };
  },

  reply(parts) {
    const { prose, filledText, optionalList, orNull, described } = parts;
    return {
      text: prose(MAX_COACH_TEXT.reply),
      action: described(orNull(actionShape(parts)), 'Done only when the user taps it'),
      choices: described(
        optionalList(filledText(MAX_COACH_TEXT.choice), MAX_COUNT.choices),
        'Answers that the user can send with a tap',
      ),
      ...coachNotes(parts),
    };
  },

  effects({ z, filledText, optionalList, orElse, described }) {
    const memory = filledText(MAX_LENGTH.memory);
    return {
      remember: described(optionalList(memory, MAX_COUNT.remember), 'New memories'),
      forget: described(optionalList(memory, MAX_COUNT.memories), 'Memories no longer true'),
      declines: described(
        orElse(z.boolean(), false),
        'The message turned down a change of minimum',
      ),
    };
  },
};
