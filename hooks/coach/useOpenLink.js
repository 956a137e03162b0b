import { Linking } from 'react-native';
import { useDialogs } from '../../context/dialogs';

/** The parsed address if it is an https one, and otherwise null. */
export function secureAddress(href) {
  try {
    const address = new URL(href);
    return address.protocol === 'https:' ? address : null;
  } catch {
    return null;
  }
}

/** `open(address)` shows where a link really goes before following it: a model may have written it. */
export function useOpenLink() {
  const { confirm, tell } = useDialogs();
  return async ({ hostname, href }) => {
    const question = {
      title: `Open ${hostname}?`,
      message: `This opens ${href} in your browser.`,
      action: 'Open',
    };
    if (!(await confirm(question))) return;
    await Linking.openURL(href).catch(() =>
      tell({ title: 'The link did not open', message: `You can type it into a browser: ${href}` }),
    );
  };
}
