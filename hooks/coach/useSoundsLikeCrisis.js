import { useEffect, useState } from 'react';
import { statesCrisis } from '../../utils/reading/explicit';

/** The classifier is large, so it loads when there is first a text to read. */
const loadCheck = () => import('../../utils/reading/onDevice');

/** Whether the device's own check finds a crisis in `text`. A plain statement needs no loading. */
export function useSoundsLikeCrisis(text) {
  const [flagged, setFlagged] = useState(null);
  useEffect(() => {
    loadCheck().then(
      ({ soundsLikeCrisis }) => soundsLikeCrisis(text) && setFlagged(text),
      () => {},
    );
  }, [text]);
  return flagged === text || statesCrisis(text);
}
