import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { DialogHost } from '../components/shell/DialogHost';
import { RecordsGate } from '../components/shell/RecordsGate';
import { SheetHost } from '../components/ui/Sheet';
import { AccountProvider } from '../context/account';
import { AppearanceProvider } from '../context/appearance';
import { DialogsProvider } from '../context/dialogs';
import { RecordsProvider } from '../context/records';
// Has to hear of the browser's Back before the router does.
import '../platform/browserExits';
// Holds the splash screen. Metro would otherwise run this only once the launch is over.
import '../platform/launch';

export { CrashPage as ErrorBoundary } from '../components/shell/CrashPage';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <AppearanceProvider>
      <RecordsProvider>
        <DialogsProvider>
          <StatusBar style="auto" />
          <RecordsGate>
            <AccountProvider>
              <SheetHost>
                <Stack screenOptions={{ headerShown: false }} />
              </SheetHost>
            </AccountProvider>
          </RecordsGate>
          <DialogHost />
        </DialogsProvider>
      </RecordsProvider>
    </AppearanceProvider>
  );
}
