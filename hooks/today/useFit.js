import { useLayoutEffect, useRef, useState } from 'react';

// A view that is not on screen has no width.
const isShown = (view) => view?.offsetWidth > 0;
const isSqueezed = (view) => isShown(view) && view.offsetHeight === 0;
const sizeOf = (view) => `${view?.offsetWidth} by ${view?.offsetHeight}`;

/**
 * The first of `layouts` that fits the screen, or the last, and the props for a spacer: an empty
 * view that takes the height left over. Layouts are tried before anything is drawn, and again
 * whenever the spacer changes size, so they follow the screen, the text size and the content alike.
 */
export function useFit(layouts) {
  const spacer = useRef(null);
  const fittedSize = useRef(null);
  const [trial, setTrial] = useState({ index: 0 });

  useLayoutEffect(() => {
    fittedSize.current = sizeOf(spacer.current);
    const index = trial.index + 1;
    if (isSqueezed(spacer.current) && index < layouts.length) setTrial({ index });
  }, [trial, layouts]);

  function onLayout() {
    const view = spacer.current;
    if (!isShown(view) || sizeOf(view) === fittedSize.current) return;
    if (trial.index > 0 || isSqueezed(view)) setTrial({ index: 0 });
  }

  return [layouts[trial.index], { ref: spacer, onLayout }];
}
