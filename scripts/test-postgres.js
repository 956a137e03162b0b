import { startThrowawayPostgres } from './lib/postgres.js';
import { run, runCommand } from './lib/project.js';

const files = process.argv.slice(2);

await runCommand(async () => {
  const env = { ...process.env, TEST_DATABASE_URL: await startThrowawayPostgres() };
  await run(process.execPath, ['--test', ...(files.length ? files : ['__tests__/server/'])], {
    env,
  });
});
