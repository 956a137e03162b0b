import { useEffect, useState } from 'react';
import { AppearanceProvider } from '../../context/appearance';
import { shareRawData } from '../../platform/backupFiles';
import { finishLaunch } from '../../platform/launch';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Prompt } from '../ui/Prompt';

/** The router's error boundary. It stands in for the whole app, providers included. */
export function CrashPage({ retry }) {
  const [message, setMessage] = useState('Everything that was saved is still on this device.');
  useEffect(() => {
    finishLaunch();
  }, []);
  const exportRaw = () => shareRawData().catch(() => setMessage('The export did not work.'));
  return (
    <AppearanceProvider>
      <Page>
        <Prompt level={1} title="Something went wrong" message={message}>
          <Button testID="retry" label="Try again" onPress={retry} />
          <Button kind="outline" label="Export raw data" onPress={exportRaw} />
        </Prompt>
      </Page>
    </AppearanceProvider>
  );
}
