import { router } from 'expo-router';
import { useToday } from '../../context/clock';
import { useRecords } from '../../context/records';
import { askPermission } from '../../notifications/permission';
import { takeAction, whyClosed } from '../../utils/operations/actions';
import { useRun } from '../shell/useRun';

export function useAction(message, habit) {
  const run = useRun();
  const today = useToday(habit);
  const obstacle = useRecords((records) => whyClosed(records, message, Date.now()));
  const { type } = message.action;

  async function take() {
    if (type === 'archive') return router.navigate('/habit/archive');
    // As in Settings, the reminder is set even without permission, and rings once that is given.
    if (type === 'reminder') await askPermission().catch(() => {});
    return run(takeAction, { messageId: message.id });
  }

  return { today, obstacle, take };
}
