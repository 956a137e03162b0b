import { after, before } from 'node:test';
import { buildApp } from '../../server/app.js';
import { createCoach } from '../../server/coach/index.js';
import { openDatabase } from '../../server/db/open.js';
import { readSettings } from '../../server/settings.js';
import { signUpWith } from './backend.js';
import { createTestStore } from './database.js';
import { wordsReader } from './readers.js';

export const PRODUCTION = { MODE: 'production', PUBLIC_URL: 'https://habits.example.org' };

/** A reply as `[status, code]`, to compare in one assertion. */
export const outcome = ({ status, body }) => [status, body?.code];

/**
 * Gives a node:test file one database, and returns a function that builds an app on it with the
 * given settings. Two such apps stand for two processes. Requests are injected: nothing listens.
 */
export function apiOnTestDatabase() {
  let store;
  let db;
  const apps = [];
  before(async () => {
    store = await createTestStore();
    db = await openDatabase(readSettings(store.env));
  });
  after(async () => {
    await Promise.all(apps.map((app) => app.close()));
    await db.destroy();
    await store.remove();
  });

  return async function buildApi(env = {}) {
    const settings = readSettings({ AUTH_ATTEMPTS: '1000', LOG_LEVEL: 'info', ...env });
    const coach = createCoach({ model: settings.model, reader: wordsReader });
    const logs = [];
    const logStream = { write: (line) => logs.push(line) };
    const app = await buildApp({ settings, db, coach, logStream });
    apps.push(app);
    const host = settings.publicUrl?.host ?? `127.0.0.1:${settings.port}`;

    async function call(method, url, { token, body, headers, from } = {}) {
      const response = await app.inject({
        method,
        url,
        body,
        remoteAddress: from,
        headers: { host, ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = response.body && response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.body,
      };
    }

    return { db, settings, coach, logs, call, signUp: (options) => signUpWith(call, options) };
  };
}
