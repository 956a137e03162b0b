import { useMemo, useRef, useState } from 'react';
import { useToday } from '../../context/clock';
import { useRecords } from '../../context/records';
import { dayAt } from '../../utils/days/zones';
import { sendMessage } from '../../utils/operations/coaching';
import { messagesOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';

const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** The thread, with a message that was just sent standing in until its stored record is there. */
function withOutgoing(stored, outgoing) {
  if (!outgoing || stored.slice(outgoing.position).some(({ role }) => role === 'user'))
    return stored;
  return [...stored, outgoing];
}

export function useChat(habit) {
  const run = useRun();
  const today = useToday(habit);
  const stored = useRecords((records) => messagesOf(records, habit.id));
  const [outgoing, setOutgoing] = useState(null);
  const messages = useMemo(() => withOutgoing(stored, outgoing), [stored, outgoing]);
  const thread = useRef(null);

  const last = messages.at(-1);
  const unanswered = stored.findLast(({ status }) => status === 'sending');
  const isNewDay = !last || dayAt(Date.parse(last.createdAt), habit.timezone) < today;

  async function send(text) {
    const createdAt = new Date().toISOString();
    const message = { role: 'user', text: text.trim(), createdAt, position: stored.length };
    thread.current?.showNewest();
    setOutgoing(message);
    // Storing and gathering the facts take longer than a frame, so the bubble goes first.
    await afterPaint();
    const records = await run(sendMessage, { habitId: habit.id, text });
    setOutgoing((current) => (current === message ? null : current));
    return records;
  }

  return {
    today,
    messages,
    thread,
    unanswered,
    choices: !isNewDay && !unanswered && last.choices?.length > 0 && last.choices,
    // Small talk about the habit has no place straight after a safety reply.
    showsOpeners: isNewDay && !unanswered && !last?.safety,
    send,
  };
}
