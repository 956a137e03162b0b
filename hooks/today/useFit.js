import { useEffectEvent, useLayoutEffect, useReducer, useRef } from 'react';

// A view that is not on screen has no width.
const isShown = (view) => view?.offsetWidth > 0;
const isSqueezed = (view) => isShown(view) && view.offsetHeight === 0;
const sizeOf = (view) => `${view?.offsetWidth} by ${view?.offsetHeight}`;

const nextTrial = ({ serial }, index) => ({ serial: serial + 1, index });

/**
 * The first of `layouts` that fits the screen, or the last. It is judged by a spacer: an empty view
 * that takes the height left over. Layouts are tried before anything is drawn, and again whenever
 * the spacer changes size, so they follow the screen, the text size and the content alike.
 * That news comes a frame late, so a change of `tallContent` is fitted at once.
 */
export function useFit(layouts, tallContent) {
  const spacer = useRef(null);
  const fittedSize = useRef(null);
  const [trial, tryLayout] = useReducer(nextTrial, { serial: 0, index: 0 });

  useLayoutEffect(() => {
    fittedSize.current = sizeOf(spacer.current);
    const next = trial.index + 1;
    if (isSqueezed(spacer.current) && next < layouts.length) tryLayout(next);
  }, [trial, layouts]);

  function refit() {
    const view = spacer.current;
    if (!isShown(view) || sizeOf(view) === fittedSize.current) return;
    if (trial.index > 0 || isSqueezed(view)) tryLayout(0);
  }

  const refitAtOnce = useEffectEvent(refit);
  useLayoutEffect(() => refitAtOnce(), [tallContent]);

  return {
    layout: layouts[trial.index],
    spacerProps: { ref: spacer, onLayout: refit },
    // A new spacer always reports its size. An old one that is squeezed again at once would not.
    spacerKey: trial.serial,
  };
}
