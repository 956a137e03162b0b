import { lazy, Suspense } from 'react';
import { Page } from '../ui/Page';

/** The component `name` from `load()`. The web build fetches its code when it is first shown. */
export function lazyScreen(load, name) {
  const Loaded = lazy(async () => ({ default: (await load())[name] }));
  return function LazyScreen(props) {
    return (
      <Suspense fallback={<Page />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
