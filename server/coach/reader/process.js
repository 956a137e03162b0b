// Runs in the reader's own process. `start.js` is the other end.
import { loadEncoder } from './encoder/load.js';
import { createReader } from './reader.js';

// A terminal sends Ctrl-C to this process too, but the backend may still be finishing requests.
for (const signal of ['SIGINT', 'SIGHUP']) process.on(signal, () => {});

async function open(folder) {
  try {
    return { reader: await createReader(folder && (await loadEncoder(folder))), problem: null };
  } catch ({ message }) {
    return { reader: await createReader(null), problem: message };
  }
}

let opening;

export default async function answer({ folder, method, args }) {
  const { reader, problem } = await (opening ??= open(folder));
  return method === 'problem' ? problem : reader[method](...args);
}
