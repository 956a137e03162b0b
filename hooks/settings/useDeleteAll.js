import { useDialogs } from '../../context/dialogs';
import { useStore } from '../../context/records';
import { removeFileCopies } from '../../platform/files';
import { deletionNeedingSignIn } from '../../utils/account/deletions';
import { heldHistorySentence } from '../../utils/account/wording';
import { removeEverything } from '../../utils/operations/removal';
import { goHome } from '../shell/navigation';

const QUESTION = {
  title: 'Delete all data?',
  message:
    'Every habit, check-in, note and name for later goes, and so does your coach history, here and on the server. Your account and subscription stay. This can’t be undone.',
  action: 'Delete all',
  destructive: true,
};

const BACKEND_PATIENCE_MS = 3000;

/** Resolves to whether the backend's deletions finished in time. They go on either way. */
const backendFinishes = (store) =>
  new Promise((resolve) => {
    const check = () => store.getState().records.deletions.length === 0 && settle(true);
    const unsubscribe = store.subscribe(check);
    const timer = setTimeout(() => settle(false), BACKEND_PATIENCE_MS);
    function settle(hasFinished) {
      unsubscribe();
      clearTimeout(timer);
      resolve(hasFinished);
    }
    check();
  });

/** What the server has yet to do, in words, or null. */
async function unfinishedPart(store) {
  const held = deletionNeedingSignIn(store.getState().records);
  if (held) {
    return `${heldHistorySentence(held)} Sign in from Settings to finish deleting.`;
  }
  if (await backendFinishes(store)) return null;
  return 'Your coach history is still on the server. It will be deleted as soon as the server can be reached.';
}

export function useDeleteAll() {
  const store = useStore();
  const { confirm, tell } = useDialogs();

  return async () => {
    if (!(await confirm(QUESTION))) return;
    try {
      removeFileCopies();
      await store.run(removeEverything);
    } catch ({ message }) {
      tell({ title: 'Not deleted', message });
      return;
    }
    goHome();
    const message = await unfinishedPart(store);
    if (message) tell({ title: 'Deleted from this device', message });
  };
}
