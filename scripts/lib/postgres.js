import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { randomSecret } from '../../server/accounts/secrets.js';
import { OperatorError } from '../../server/errors.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. Elsewhere they are expected on it. */
function programPath(name) {
  if (!existsSync(DEBIAN_FOLDER)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_FOLDER).map(Number));
  return join(DEBIAN_FOLDER, String(newest), 'bin', name);
}

/** PostgreSQL will not run as root, so root runs it as `nobody`. */
function owner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway cluster on loopback, which is removed when this process exits. */
export async function startThrowawayPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'single-habit-postgres-'));
  const { uid, gid } = owner();
  const password = randomSecret(16);
  const port = await freePort();
  const exec = (name, ...args) =>
    execFileSync(programPath(name), ['-D', 'data', ...args], { cwd: folder, uid, gid });

  process.on('exit', () => {
    if (existsSync(join(folder, 'data/postmaster.pid'))) exec('pg_ctl', 'stop', '-m', 'immediate');
    rmSync(folder, { recursive: true });
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

  writeFileSync(join(folder, 'password'), password);
  for (const path of [folder, join(folder, 'password')]) chownSync(path, uid, gid);
  try {
    const access = ['-U', 'postgres', '-A', 'scram-sha-256', '--pwfile', 'password'];
    exec('initdb', ...access, '--encoding', 'UTF8', '--no-locale', '--no-sync');
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new OperatorError('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  }
  exec('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
}
