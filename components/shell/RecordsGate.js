import { useEffect } from 'react';
import { useStore, useStoreState } from '../../context/records';
import { useBackup } from '../../hooks/settings/useBackup';
import { useStorageUpkeep } from '../../hooks/shell/useStorageUpkeep';
import { finishLaunch } from '../../platform/launch';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Prompt } from '../ui/Prompt';

/** Shows the app once the records are read. Unreadable records never pass for an empty app. */
export function RecordsGate({ children }) {
  const status = useStoreState((state) => state.status);
  const isLoading = status === 'loading';
  useEffect(() => {
    if (!isLoading) finishLaunch();
  }, [isLoading]);
  useStorageUpkeep(status === 'ready');

  if (isLoading) return null;
  return status === 'ready' ? children : <Unreadable />;
}

function Unreadable() {
  const { refresh } = useStore();
  const error = useStoreState((state) => state.error);
  const { exportRaw, keepReadable, restoreFromFile, startOver } = useBackup();
  return (
    <Page>
      <Prompt
        level={1}
        title="Your habits can’t be opened"
        message={`${error.message} Nothing has been changed or removed.`}
      >
        <Button testID="retry" label="Retry" onPress={refresh} />
        <Button testID="export-raw" kind="outline" label="Export raw data" onPress={exportRaw} />
        {error.maySalvage && (
          <Button
            testID="keep-readable"
            kind="outline"
            label="Keep what can be read"
            onPress={keepReadable}
          />
        )}
        <Button kind="outline" label="Restore from an export" onPress={restoreFromFile} />
        <Button testID="start-over" kind="plain" label="Start over" onPress={startOver} />
      </Prompt>
    </Page>
  );
}
