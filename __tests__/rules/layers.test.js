import { ESLint } from 'eslint';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const eslint = new ESLint();

for (const [filePath, imported, rule] of [
  ['context/new.js', '../hooks/shell/useRun', 'import/no-restricted-paths'],
  ['app/(tabs)/new.js', '../../server/app', 'import/no-restricted-paths'],
  ['utils/days/new.js', '../../storage/pages.js', 'import/no-restricted-paths'],
  ['utils/records/new.js', 'zod/mini', 'no-restricted-imports'],
  ['api/new.js', '../utils/schemas/requests', 'no-restricted-imports'],
  ['utils/schemas/new.js', 'zod', 'no-restricted-imports'],
]) {
  test(`ESLint stops ${filePath} from importing ${imported}`, async () => {
    const [{ messages }] = await eslint.lintText(`import '${imported}';`, { filePath });
    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      [rule],
    );
  });
}
