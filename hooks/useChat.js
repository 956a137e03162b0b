import { useRef, useState } from 'react';
import { useRecords } from '../context/records';
import { dayAt } from '../utils/days/zones';
import { sendMessage } from '../utils/operations/coaching';
import { messagesOf } from '../utils/records/select';
import { useToday } from './useClock';
import { useRun } from './useRun';

export function useChat(habit) {
  const run = useRun();
  const today = useToday(habit);
  const messages = useRecords((records) => messagesOf(records, habit.id));
  const thread = useRef(null);
  const [isSending, setIsSending] = useState(false);

  const last = messages.at(-1);
  const unanswered = messages.findLast(({ status }) => status === 'sending');
  const isNewDay = !last || dayAt(Date.parse(last.createdAt), habit.timezone) < today;

  async function send(text) {
    thread.current?.showNewest();
    setIsSending(true);
    const stored = await run(sendMessage, { habitId: habit.id, text });
    setIsSending(false);
    return stored;
  }

  return {
    today,
    messages,
    thread,
    unanswered,
    latestProposalId: messages.findLast(({ proposal }) => proposal)?.id,
    // Small talk about the habit has no place straight after a safety reply.
    showsOpeners: isNewDay && !unanswered && !isSending && !last?.safety,
    send,
  };
}
