import assert from 'node:assert/strict';
import { checkInsBetween } from '../../utils/checkIns/lookup.js';
import { addDays } from '../../utils/days/arithmetic.js';

/** The bars leave out no day, and each stands under the name of its own check-ins' version. */
export function assertOwnVersions({ bars, spans, places }, checkIns) {
  bars.forEach(({ firstDay, lastDay }, index) => {
    if (index > 0) assert.equal(firstDay, addDays(bars[index - 1].lastDay, 1));
    const middle = (index + 0.5) / places;
    const { version } = spans.find(({ from, to }) => from < middle && middle < to);
    for (const { versionId, localDate } of checkInsBetween(checkIns, firstDay, lastDay)) {
      assert.equal(version.id, versionId, localDate);
    }
  });
}
