import { useAccess } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { useRecords } from '../../context/records';
import { signedInAccount } from '../../utils/account/access';
import { sendableRecords } from '../../utils/account/sendable';
import { earlierHabitFact } from '../../utils/coach/earlierHabit';
import { factsFor } from '../../utils/coach/facts';
import { periodFacts } from '../../utils/coach/periodFacts';
import { clearThread } from '../../utils/operations/coaching';
import { forgetMemory } from '../../utils/operations/memories';
import { habitById, messagesOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';
import { useCoachReading } from './useCoachReading';

function knowledgeOf(records, habitId, now) {
  const sendable = sendableRecords(records, { userId: signedInAccount(records)?.id, habitId });
  const facts = [
    ...periodFacts(sendable, habitId, '', now),
    ...factsFor(sendable, habitId, now),
    earlierHabitFact(sendable, habitId),
  ];
  return { facts: facts.filter(Boolean), memories: habitById(sendable, habitId).memories };
}

export function useCoachKnowledge({ id: habitId }) {
  const run = useRun();
  const { confirm } = useDialogs();

  async function clear() {
    const isSure = await confirm({
      title: 'Clear the conversation?',
      message: 'Its messages are deleted for good. Your check-ins, insights and reviews stay.',
      action: 'Clear',
      destructive: true,
    });
    if (isSure) await run(clearThread, { habitId });
  }

  return {
    access: useAccess(),
    ...useCoachReading(knowledgeOf, habitId),
    messageCount: useRecords((records) => messagesOf(records, habitId).length),
    forget: (memoryId) => run(forgetMemory, { habitId, memoryId }),
    clear,
  };
}
