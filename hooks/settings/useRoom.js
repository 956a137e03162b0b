import { useDialogs } from '../../context/dialogs';
import { useStore, useStoreState } from '../../context/records';
import {
  COACH_TEXT_IS_OLD_AFTER_DAYS,
  countOldCoachText,
  removeOldCoachText,
} from '../../utils/operations/removal';
import { useRun } from '../shell/useRun';
import { useBackup } from './useBackup';

const WARNINGS = { ample: null, low: 'Storage is nearly full.', full: 'Storage is full.' };

const EXPORT = { id: 'export-copy', label: 'Export a copy first' };
const REMOVE = { id: 'confirm', label: 'Remove old coach text', kind: 'danger' };

const removalOffer = (count) => ({
  message: `Coach messages, insights and reviews over ${COACH_TEXT_IS_OLD_AFTER_DAYS} days old can go: ${count} in all. Your check-ins, your notes and what the coach remembers stay.`,
  options: [EXPORT, REMOVE],
});

const NOTHING_OLD = {
  message:
    'Your check-ins are still saved, but the coach stops while storage is full. To make room, clear the chat, delete an archived habit or free some space on this device.',
  options: [EXPORT],
};

/** The `warning` that storage is running out, if it is, and the offer to `makeRoom`. */
export function useRoom() {
  const store = useStore();
  const run = useRun();
  const { choose } = useDialogs();
  const { exportRecords } = useBackup();
  const room = useStoreState(store.getRoom);

  async function makeRoom() {
    const count = countOldCoachText(store.getState().records, Date.now());
    const question = count > 0 ? removalOffer(count) : NOTHING_OLD;
    const choice = await choose({ title: 'Make room', dismissal: 'Not now', ...question });
    if (choice === REMOVE.id) await run(removeOldCoachText);
    if (choice === EXPORT.id && (await exportRecords()) && count > 0) await makeRoom();
  }

  return { room, warning: WARNINGS[room], makeRoom };
}
