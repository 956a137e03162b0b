import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { OperatorError } from '../../server/errors.js';
import { EXPO_CLI, EXPO_ENV, ROOT, run } from './project.js';

const STAMP = '.sources';

// Everything else counts as a source, so a new folder can never be missed.
const NOT_SOURCES =
  /^(\..*|node_modules|dist|build|android|ios|server|scripts|docs|__tests__|test-results|.*\.(md|tgz|log))$/;
const BUILD_SCRIPTS = ['scripts/lib/webBuild.js', 'scripts/lib/webFinish.js'];
const PHONE_RESOLVER = 'scripts/phoneInBrowser';

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  // A web build or a data folder that was put inside the checkout.
  if ([STAMP, 'pid'].some((name) => existsSync(join(path, name)))) return [];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(names) {
  const hash = createHash('sha256').update(process.env.API_URL ?? '');
  for (const file of names.flatMap((name) => filesUnder(join(ROOT, name)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 32);
}

async function exportWeb(folder, sources, takesPhoneFiles) {
  // Metro caches the app config in the temp folder, even across projects: each config gets its own.
  const config = fingerprint(sources.filter((name) => /^(app\.|package)/.test(name)));
  const cache = join(ROOT, 'node_modules/.cache/web', config);
  await mkdir(cache, { recursive: true });
  const env = { ...process.env, ...EXPO_ENV, API_PORT: '', TMPDIR: cache, TEMP: cache };
  // Expo's progress goes to standard error, which keeps `npm pack --json` readable.
  await run(process.execPath, [EXPO_CLI, 'export', '-p', 'web', '--output-dir', folder], {
    env: { ...env, TAKES_PHONE_FILES: String(takesPhoneFiles) },
    stdio: ['ignore', 2, 2],
  });
}

/**
 * Exports the web app into `folder`, unless what is there was built from the same sources.
 * `takesPhoneFiles` is for tests: it puts the phone's files in place of their web twins.
 */
export async function buildWebIfStale(
  folder = join(ROOT, 'dist'),
  { takesPhoneFiles = false } = {},
) {
  const sources = readdirSync(ROOT).filter((name) => !NOT_SOURCES.test(name));
  const tooling = takesPhoneFiles ? [...BUILD_SCRIPTS, PHONE_RESOLVER] : BUILD_SCRIPTS;
  const stamp = fingerprint([...sources.sort(), ...tooling]);
  const stampFile = join(folder, STAMP);
  if (existsSync(stampFile)) {
    if (readFileSync(stampFile, 'utf8') === stamp) return;
  } else if (folder !== join(ROOT, 'dist') && existsSync(folder) && readdirSync(folder).length) {
    throw new OperatorError(
      `${folder} holds files that are not a web build: name an empty folder.`,
    );
  }

  console.error('Building the web app…');
  const draft = await mkdtemp(join(tmpdir(), 'single-habit-web-'));
  try {
    await exportWeb(draft, sources, takesPhoneFiles);
    if (!takesPhoneFiles) {
      const { finishWebBuild } = await import('./webFinish.js');
      await finishWebBuild(draft);
    }
    // Only now is the last good build replaced. Its stamp is written last.
    await rm(folder, { recursive: true, force: true });
    await cp(draft, folder, { recursive: true });
    await writeFile(stampFile, stamp);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
