import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  callerFor,
  printedAddress,
  signUpWith,
  spawnWatched,
} from '../__tests__/support/backend.js';
import { readSettings } from '../server/settings.js';
import { fetchEncoder } from './lib/encoder.js';
import { npm, ROOT, run, runCommand } from './lib/project.js';

// Installs the last commit outside the checkout, as a user would, and uses it.
// Name `pack` or `git` to try only that source.

const SOURCES = {
  async pack(scratch) {
    const clone = join(scratch, 'clone');
    await run('git', ['clone', '--quiet', ROOT, clone]);
    await npm(['pack', '--loglevel=error', '--pack-destination', scratch], { cwd: clone });
    await rm(clone, { recursive: true });
    return join(
      scratch,
      (await readdir(scratch)).find((name) => name.endsWith('.tgz')),
    );
  },
  git: async () => `git+${pathToFileURL(join(ROOT, '.git'))}`,
};

async function assertServes(url) {
  const page = await fetch(`${url}/calendar`, { headers: { accept: 'text/html' } });
  const script = /<script src="([^"]+)"/.exec(await page.text())[1];
  const worker = await (await fetch(`${url}/sw.js`)).text();
  const precached = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => `/${path}`);
  assert.ok(precached.includes(script));
  for (const path of precached) {
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
  }

  const call = callerFor(url);
  const { token } = await signUpWith(call, { premium: true });
  const body = { habitId: 'habit', text: 'How do I start?' };
  assert.equal((await call('POST', '/coach/messages', { token, body })).body.source, 'built-in');
}

async function assertBringsNoAppPackages(project) {
  const { packages } = JSON.parse(await readFile(join(project, 'package-lock.json'), 'utf8'));
  const isForApp = (path) => /node_modules\/@?(expo|react)\b/.test(path);
  assert.deepEqual(Object.keys(packages).filter(isForApp), []);
}

async function installAndUse(source, scratch, encoder) {
  const spec = await SOURCES[source](scratch);
  const [project, home] = [join(scratch, 'project'), join(scratch, 'home')];
  await Promise.all([mkdir(project), mkdir(home)]);
  await writeFile(join(project, 'package.json'), '{}');
  await npm(['install', '--loglevel=error', '--no-audit', '--no-fund', spec], { cwd: project });
  await assertBringsNoAppPackages(project);

  const command = join(project, 'node_modules/.bin/single-habit-tracker');
  // The checkout's copy of the encoder tries the installed libraries without another download.
  const env = { HOME: home, PORT: '0', ENCODER_DIR: encoder?.folder ?? 'none' };
  const running = spawnWatched(command, [], { cwd: home, env });
  try {
    await assertServes(await printedAddress(running));
    if (encoder) assert.match(running.output(), /Reads messages: by meaning/);
    const dataDir = /Accounts: (.+)/.exec(running.output())[1];
    assert.ok(dataDir.startsWith(home) && existsSync(join(dataDir, 'database')));
  } finally {
    running.child.kill();
  }
  assert.equal(await running.exited, 0);
}

await runCommand(async () => {
  const { encoder } = readSettings(process.env);
  await fetchEncoder(encoder);
  const named = process.argv.slice(2);
  for (const source of named.length > 0 ? named : Object.keys(SOURCES)) {
    const scratch = await mkdtemp(join(tmpdir(), 'single-habit-install-'));
    await installAndUse(source, scratch, encoder).finally(() => rm(scratch, { recursive: true }));
    console.log(`Installed from ${source}: the app and its backend work.`);
  }
});
