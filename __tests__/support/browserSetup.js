import { buildWebIfStale } from '../../scripts/lib/webBuild.js';
import { startTestBackend } from './backend.js';

/** Serves a build from the real backend for the whole run, and gives the way to stop it. */
export async function serve(WEB_DIR) {
  const backend = await startTestBackend({ WEB_DIR });
  process.env.APP_URL = backend.url;
  return () => backend.stop();
}

/** WEB_DIR names a ready build. */
export default async function setUp() {
  if (!process.env.WEB_DIR) await buildWebIfStale();
  return serve(process.env.WEB_DIR);
}
