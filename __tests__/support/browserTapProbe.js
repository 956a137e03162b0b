/** Runs in the page. It finds the controls that a finger can reach, and notes which are touched. */
export function installTapProbe() {
  const CONTROLS = 'button:enabled, a[href], [data-testid="backdrop"]';
  const WAYS_HOME = ['cancel', 'save-check-in', 'back', 'tab-today'];

  // The browser's refusal brings an offer to Today, and would come at a different step each time.
  navigator.storage.persist = async () => false;

  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const withId = (testId) => shown(`[data-testid="${testId}"]`);
  const nameOf = ({ dataset, ariaLabel, textContent, ariaChecked }) =>
    [dataset.testid, ariaLabel ?? textContent, ariaChecked].filter(Boolean).join(' · ');

  function pointOn(control) {
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    // A swipe action lies under its row until the row is moved aside.
    for (let outer = control; control.ariaHidden && outer; outer = outer.parentElement) {
      if (getComputedStyle(outer).overflowX === 'auto') outer.scrollLeft = outer.scrollWidth;
    }
    // Only a backdrop's top is clear of its dialog.
    const { left, top, width, height } = control.getBoundingClientRect();
    return [top + height / 2, top + 4]
      .map((y) => ({ x: left + width / 2, y }))
      .find(({ x, y }) => control.contains(document.elementFromPoint(x, y)));
  }

  let aimed = null;
  function noteTouch({ target }) {
    const control = target.closest(`${CONTROLS}, input, textarea`);
    if (!aimed || !control) return;
    const isSame = control === aimed.control && nameOf(control) === aimed.name;
    aimed.touched.add(isSame ? 'itself' : nameOf(control));
  }
  window.addEventListener('pointerdown', noteTouch, true);

  let trip = null;
  const wayHome = () =>
    WAYS_HOME.map((testId) => withId(testId).at(-1)).find(
      (way) => way && way.ariaSelected !== 'true',
    );

  window.tapProbe = {
    controls: () =>
      shown(CONTROLS).flatMap((control, index) =>
        pointOn(control) ? { index, name: nameOf(control), address: location.pathname } : [],
      ),

    /** The point to tap, unless the control has gone or is covered. */
    aimAt({ index, name, address }) {
      const control = shown(CONTROLS)[index];
      if (!control || nameOf(control) !== name || location.pathname !== address) return null;
      aimed = { control, name, touched: new Set() };
      return pointOn(control);
    },

    touched: () => [...aimed.touched],

    /** Plans a trip back to Today and then along `path`. */
    setOut(path) {
      trip = { path, wasHome: false };
    },

    /** Makes the trip's next press if its control is there, and gives whether it has arrived. */
    step() {
      const way = !trip.wasHome && wayHome();
      trip.wasHome = !way;
      const next = way || withId(trip.path[0])[0];
      if (!next) return false;
      if (!way) trip.path.shift();
      if (trip.path.length > 0) next.click();
      return trip.path.length === 0;
    },
  };
}
