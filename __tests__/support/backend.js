import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { createTestStore } from './database.js';

// Paths are from the project's root, where every test runner starts: jest has no import.meta.
const CLI = resolve('scripts/cli.js');

export const PASSWORD = 'a long enough password';

export const receiptFor = (userId, lastsMs = 30 * 24 * 60 * 60 * 1000) => ({
  userId,
  planId: 'monthly',
  expiresAt: new Date(Date.now() + lastsMs).toISOString(),
});

/** Signs up through `call`, and subscribes if `premium`. */
export async function signUpWith(call, { premium, email = `${randomUUID()}@example.org` } = {}) {
  const { status, body } = await call('POST', '/auth/signup', {
    body: { email, password: PASSWORD },
  });
  if (status !== 200) throw new Error(`Sign-up failed: ${body.message}`);
  const { userId, token } = body;
  if (premium) await call('POST', '/entitlement', { token, body: receiptFor(userId) });
  return { email, password: PASSWORD, userId, token };
}

/** Starts a program with only the given settings, and collects what it prints. */
export function spawnWatched(command, args, { cwd, env }) {
  const child = spawn(command, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exited = once(child, 'close').then(([code]) => code);
  return { child, exited, output: () => output };
}

/** Runs the real command from the data folder, out of reach of the developer's .env and the hub. */
export const spawnCli = (args, env) =>
  spawnWatched(process.execPath, [CLI, ...args], {
    cwd: env.DATA_DIR,
    env: { ENCODER_DIR: 'none', ...env },
  });

/** Resolves to the address that a starting backend prints. */
export const printedAddress = ({ child, exited, output }) =>
  new Promise((found, failed) => {
    child.stdout.on('data', function look() {
      const address = /is at (http:\S+)\n/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', look);
      found(address);
    });
    exited.then(() => failed(new Error(`The backend did not start: ${output()}`)));
  });

// node:http, because jest-expo replaces the global fetch.
export const callerFor =
  (url) =>
  async (method, path, { token, body } = {}) => {
    const headers = { 'content-type': 'application/json' };
    if (token) headers.authorization = `Bearer ${token}`;
    const sent = request(url + path, { method, headers }).end(JSON.stringify(body));
    const [response] = await once(sent, 'response');
    const answer = await text(response);
    return { status: response.statusCode, body: answer ? JSON.parse(answer) : undefined };
  };

/**
 * Starts the real backend in its own process, on a free loopback port, with empty data.
 * `env` adds settings (MODEL_URL, WEB_DIR, PORT...). Pass a `store` to share or keep the data.
 */
export async function startTestBackend(env = {}, store) {
  const data = store ?? (await createTestStore());
  const running = spawnCli([], { PORT: '0', AUTH_ATTEMPTS: '100000', ...data.env, ...env });

  async function stop(signal = 'SIGTERM') {
    running.child.kill(signal);
    const code = await running.exited;
    if (!store) await data.remove();
    return code;
  }

  const url = await printedAddress(running).catch(async (error) => {
    await stop();
    throw error;
  });
  const call = callerFor(url);
  const signUp = (options) => signUpWith(call, options);
  return { url, pid: running.child.pid, output: running.output, call, signUp, stop };
}
