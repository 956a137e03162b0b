import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, test } from 'node:test';
import { outcome } from '../support/api.js';
import { startTestBackend } from '../support/backend.js';
import { createTestStore, onPostgres } from '../support/database.js';

/** A way to PostgreSQL that can go silent. A connection that has met the silence stays so. */
async function startRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isSilent = false;
  const kept = (socket) => {
    sockets.push(socket.on('error', () => {}));
    return socket;
  };
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    kept(socket);
    if (!isSilent) socket.pipe(kept(connect(port, hostname))).pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: Object.assign(new URL(databaseUrl), { port: server.address().port }).href,
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    mend: () => (isSilent = false),
    close() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}

async function start(t) {
  const store = await createTestStore();
  const relay = await startRelay(store.env.DATABASE_URL);
  const backend = await startTestBackend({ DATABASE_URL: relay.url }, store);
  t.after(() => backend.stop('SIGKILL').then(relay.close).then(store.remove));
  return { relay, backend };
}

// The limit only keeps a hang from stopping the whole run.
describe(
  'with PostgreSQL silent',
  { skip: !onPostgres, concurrency: true, timeout: 120_000 },
  () => {
    test('requests get a 503, and work again once it is back', async (t) => {
      const { relay, backend } = await start(t);
      const { token } = await backend.signUp({ premium: true });
      const body = { habitId: 'habit', text: 'Any advice?' };
      const askBoth = () =>
        Promise.all([
          backend.call('GET', '/health'),
          backend.call('POST', '/coach/messages', { token, body }),
        ]);

      relay.silence();
      for (const reply of await askBoth()) {
        assert.deepEqual(outcome(reply), [503, 'database_unavailable']);
      }
      relay.mend();
      for (const { status } of await askBoth()) assert.equal(status, 200);
      assert.match(backend.output(), /the database does not answer/);
    });

    test('SIGTERM ends an idle backend', async (t) => {
      const { relay, backend } = await start(t);
      await backend.call('GET', '/health');
      relay.silence();
      assert.equal(await backend.stop(), 0);
    });

    test('SIGTERM ends a backend with a query waiting', async (t) => {
      const { relay, backend } = await start(t);
      await backend.call('GET', '/health');
      relay.silence();
      const waiting = backend.call('GET', '/health');
      await backend.call('GET', '/service');
      assert.equal(await backend.stop(), 0);
      assert.equal((await waiting).status, 503);
    });
  },
);
