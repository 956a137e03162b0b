import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startThrowawayPostgres } from './lib/postgres.js';
import { ROOT, run, runCommand } from './lib/project.js';

const FOLDER = join(ROOT, '__tests__/server');

const named = process.argv.slice(2);
const files = named.length > 0 ? named : readdirSync(FOLDER).map((name) => join(FOLDER, name));

await runCommand(async () => {
  const env = { ...process.env, TEST_DATABASE_URL: await startThrowawayPostgres() };
  await run(process.execPath, ['--test', ...files], { env });
});
