import { useEffect, useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useRecords } from '../../context/records';
import { askToKeepStorage, install, installMethod } from '../../platform/install';
import { useBackup } from './useBackup';

const RISK = 'Your habits are stored only in this browser, which may clear them';

const ADVICE = {
  prompt: `${RISK} when space runs low. Install the app to keep them, or export a copy now and then.`,
  share: `${RISK} after a week away. To keep them:\n\n1. Export a copy.\n2. Tap Share, then Add to Home Screen.\n3. Open the app there. It starts empty, so restore your copy.`,
  menu: `${RISK} after time away or when space runs low. Export a copy, then install the app from the browser’s menu if it offers that.`,
};

const INSTALL = { id: 'install', label: 'Install the app', kind: 'primary' };
const EXPORT = { id: 'export-copy', label: 'Export a copy' };

/** Asks the browser to keep the storage once a habit exists. `invite` is for when it will not. */
export function useKeepSafe() {
  const { choose } = useDialogs();
  const { exportRecords } = useBackup();
  const hasHabit = useRecords(({ habits }) => habits.length > 0);
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    if (hasHabit) askToKeepStorage().then((isSafe) => isSafe || setIsRefused(true));
  }, [hasHabit]);

  /** Resolves to whether the user took the invitation up. */
  async function invite() {
    const method = installMethod();
    const choice = await choose({
      title: 'Keep your habits safe',
      message: ADVICE[method],
      options: method === 'prompt' ? [INSTALL, EXPORT] : [{ ...EXPORT, kind: 'primary' }],
      dismissal: 'Not now',
    });
    if (choice === INSTALL.id) await install();
    if (choice === EXPORT.id) await exportRecords();
    return choice !== null;
  }

  return { isAtRisk: hasHabit && isRefused, invite };
}
