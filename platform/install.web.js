// A browser may clear a site's storage, and Safari does after seven days away. It spares a site
// that is installed, or whose request to keep its storage it has granted.
let offer = null;
let answer = null;

/** Resolves to whether the storage is safe. Firefox shows a prompt, so a launch asks only once. */
export async function askToKeepStorage() {
  answer ??= navigator.storage?.persist?.().catch(() => false);
  return (await answer) || matchMedia('(display-mode: standalone)').matches;
}

/** Holds the browser's offer to install, for `install`, until the result is called. */
export function watchInstallOffer() {
  const hold = (event) => {
    event.preventDefault();
    offer = event;
  };
  window.addEventListener('beforeinstallprompt', hold);
  return () => window.removeEventListener('beforeinstallprompt', hold);
}

/** "prompt" when `install` can do it, "share" on an iPhone or iPad, and otherwise "menu". */
export function installMethod() {
  if (offer) return 'prompt';
  return 'standalone' in navigator && navigator.maxTouchPoints > 0 ? 'share' : 'menu';
}

export async function install() {
  const shown = offer;
  // An offer can be used once, and an installed app may get another answer.
  offer = null;
  answer = null;
  await shown.prompt();
}
