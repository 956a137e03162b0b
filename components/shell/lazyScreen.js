import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Prompt } from '../ui/Prompt';

/**
 * The component `name` from `load()`, for a screen that brings in a large library and needs the
 * network anyway. The web build fetches its code when it is first shown.
 * It does without Suspense, which would hold the screen back for 300 ms once a fallback had shown.
 */
export function lazyScreen(load, name) {
  let loaded = null;
  return function LazyScreen(props) {
    const [Shown, setShown] = useState(() => loaded);
    useEffect(() => {
      if (Shown) return;
      load().then(
        (module) => {
          loaded = module[name];
          setShown(() => loaded);
        },
        () => setShown(() => NotLoaded),
      );
    }, [Shown]);
    return Shown ? <Shown {...props} /> : <Page />;
  };
}

function NotLoaded() {
  return (
    <Page>
      <Prompt level={1} title="This screen didn’t load" message="Check your connection and reload.">
        <Button label="Reload" onPress={() => reloadAppAsync()} />
      </Prompt>
    </Page>
  );
}
