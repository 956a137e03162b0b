import { useDialogs } from '../../context/dialogs';
import { useStore } from '../../context/records';
import { pickExport, shareExport, shareRawData } from '../../platform/backupFiles';
import { removeEverything } from '../../utils/operations/removal';
import { restoreRecords } from '../../utils/operations/restore';
import { EXPORTED_KINDS } from '../../utils/records/kinds';
import { countOf, listOf } from '../../utils/text/words';
import { goHome } from '../shell/navigation';

const summaryOf = ({ habits, checkIns, laterHabits }) =>
  listOf([
    countOf(habits.length, 'habit'),
    countOf(checkIns.length, 'check-in'),
    ...(laterHabits.length > 0 ? [`${countOf(laterHabits.length, 'name')} for later`] : []),
  ]);

/** Export, restore and repair. These also work while what is stored cannot be read. */
export function useBackup() {
  const store = useStore();
  const { confirm, tell } = useDialogs();

  /** The action resolves to false when it has told the user of a failure. */
  const reporting = (title, task) => () =>
    task().then(
      () => true,
      ({ message }) => tell({ title, message }).then(() => false),
    );

  const confirmReplacing = (restored, current) =>
    confirm({
      title: 'Replace what is on this device?',
      message: `The file holds ${summaryOf(restored)}. It will replace ${current}.`,
      action: 'Replace',
      destructive: true,
    });

  async function restoreFromFile() {
    const restored = await pickExport();
    if (!restored) return;
    const { status, records } = store.getState();
    if (status !== 'ready') {
      if (await confirmReplacing(restored, 'the data that can’t be opened')) {
        await store.overwrite(restoreRecords, restored);
      }
    } else if (
      EXPORTED_KINDS.every((kind) => records[kind].length === 0) ||
      (await confirmReplacing(restored, `the ${summaryOf(records)} here`))
    ) {
      await store.run(restoreRecords, restored);
      goHome();
    }
  }

  async function keepReadable() {
    // A read that failed only once must not cost anything.
    await store.refresh();
    if (store.getState().status === 'ready') return;
    const { records, losses } = await store.salvage();
    const lost =
      losses.length > 0
        ? `Can’t be recovered: ${losses.join('; ')}. Export the raw data first if you may want it repaired.`
        : 'That seems to be everything.';
    const isAgreed = await confirm({
      title: 'Keep what can be read?',
      message: `Kept: ${summaryOf(records)}.\n\n${lost}`,
      action: 'Keep these',
    });
    // Another tab may have repaired the store in the meantime.
    if (isAgreed && store.getState().status !== 'ready') await store.overwrite(() => records);
  }

  async function startOver() {
    const isAgreed = await confirm({
      title: 'Delete the data that can’t be opened?',
      message: 'Export the raw data first if you may want it repaired. This can’t be undone.',
      action: 'Delete and start over',
      destructive: true,
    });
    if (isAgreed) await store.overwrite(removeEverything);
  }

  return {
    exportRecords: reporting('Not exported', () => shareExport(store.getState().records)),
    exportRaw: reporting('Not exported', shareRawData),
    restoreFromFile: reporting('Not restored', restoreFromFile),
    keepReadable: reporting('Nothing has changed', keepReadable),
    startOver: reporting('Not deleted', startOver),
  };
}
