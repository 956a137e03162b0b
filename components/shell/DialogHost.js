import { useShownDialog } from '../../context/dialogs';
import { Dialog } from '../ui/Dialog';

/** Draws whatever was asked through `useDialogs`. */
export function DialogHost() {
  const shown = useShownDialog();
  return shown && <Dialog {...shown} />;
}
