import { useDialogs } from '../context/dialogs';
import { useStore } from '../context/records';
import { removeFileCopies } from '../platform/files';
import { removeEverything } from '../utils/operations/removal';
import { goHome } from './navigation';

const QUESTION = {
  title: 'Delete all data?',
  message:
    'Every habit, check-in and note goes, and so does your coach history, here and on the server. Your account and subscription stay. This can’t be undone.',
  action: 'Delete all',
  destructive: true,
};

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
  };
}
