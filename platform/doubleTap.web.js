import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../constants/doubleTap';

const ABOVE_DIALOGS = 10_000;

let endWatch = null;

/** An unseen square over a point, which takes the presses that would have landed there. */
function createCover(x, y) {
  const cover = document.createElement('div');
  cover.dataset.testid = 'double-tap-cover';
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: ABOVE_DIALOGS,
    left: `${x - DOUBLE_TAP_REACH}px`,
    top: `${y - DOUBLE_TAP_REACH}px`,
    padding: `${DOUBLE_TAP_REACH}px`,
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // The focus stays where it is, and a touch that outlasts the cover does not end in a click.
  for (const type of ['mousedown', 'touchend']) {
    cover.addEventListener(type, (event) => event.cancelable && event.preventDefault());
  }
  return cover;
}

/** Covers the pressed point as soon as anything but the unchanged `control` is there. */
function watchPoint(control, x, y) {
  const pressed = control.outerHTML;
  const cover = createCover(x, y);
  const observer = new MutationObserver(() => {
    const isUnchanged = control.isConnected && control.outerHTML === pressed;
    if (isUnchanged && control.contains(document.elementFromPoint(x, y))) return;
    observer.disconnect();
    document.body.append(cover);
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });

  const timer = setTimeout(end, DOUBLE_TAP_MS);
  function end() {
    clearTimeout(timer);
    observer.disconnect();
    cover.remove();
  }
  return end;
}

/**
 * `onPress`, after which nothing new can take the second half of a double tap. Only a pointer meets
 * the cover, so keyboards and screen readers pass, and a test driver waits for it to go.
 */
export function guardPress(onPress) {
  if (!onPress) return undefined;
  return (event) => {
    const { pageX, pageY, detail: clickCount } = event.nativeEvent;
    if (clickCount !== 0) {
      endWatch?.();
      endWatch = watchPoint(event.currentTarget, pageX - window.scrollX, pageY - window.scrollY);
    }
    return onPress(event);
  };
}
