let hold = null;

// Chromium calls a window's listeners in the order added, so this must load before the router starts.
window.addEventListener('popstate', async (event) => {
  if (!hold) return;
  const { state, href, mayLeave, release } = hold;
  // The browser has already moved. The router is kept from hearing of it, and the page is put back.
  event.stopImmediatePropagation();
  window.history.pushState(state, '', href);
  if (!(await mayLeave())) return;
  release();
  window.history.back();
});

const askBeforeUnload = (event) => event.preventDefault();

/**
 * Holds the browser's Back and Forward until `mayLeave()` resolves to true, and has the browser ask
 * before it unloads the page. The result lets go.
 */
export function holdBrowserExits(mayLeave) {
  function release() {
    if (hold?.release !== release) return;
    hold = null;
    window.removeEventListener('beforeunload', askBeforeUnload);
  }
  hold = { state: window.history.state, href: window.location.href, mayLeave, release };
  window.addEventListener('beforeunload', askBeforeUnload);
  return release;
}
