import { Tinypool } from 'tinypool';

const METHODS = ['readMessage', 'readNotes', 'readLife'];

/**
 * Starts a reader (reader.js) in a process of its own, so that reading never holds up a request and
 * a crash in the encoder's native code costs one turn. `encoder` is the setting. With no usable
 * encoder, the reader goes by words alone, and `description` says why.
 */
export async function startReader(encoder) {
  const folder = encoder?.folder ?? null;
  const pool = new Tinypool({
    filename: new URL('./process.js', import.meta.url).href,
    runtime: 'child_process',
    execArgv: ['--max-semi-space-size=1'],
    minThreads: 1,
    maxThreads: 1,
  });
  // The pool replaces a process that dies. With no listener, one that dies while idle would end ours.
  pool.on('error', () => {});
  const call = (method, ...args) => pool.run({ folder, method, args });
  const problem = await call('problem');
  return {
    ...Object.fromEntries(METHODS.map((method) => [method, call.bind(null, method)])),
    description:
      folder && !problem
        ? 'by meaning and words'
        : `by words only, as ${problem ?? 'the encoder is turned off'}`,
    stop: () => pool.destroy(),
  };
}
