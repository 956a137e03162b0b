import { useAccess } from '../../context/account';
import { useDialogs } from '../../context/dialogs';
import { useRecords } from '../../context/records';
import { factsFor } from '../../utils/coach/facts';
import { clearThread } from '../../utils/operations/coaching';
import { forgetMemory } from '../../utils/operations/memories';
import { messagesOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';
import { useCoachReading } from './useCoachReading';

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
    facts: useCoachReading(factsFor, habitId),
    messageCount: useRecords((records) => messagesOf(records, habitId).length),
    forget: (memoryId) => run(forgetMemory, { habitId, memoryId }),
    clear,
  };
}
