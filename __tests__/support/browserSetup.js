import { buildWebIfStale } from '../../scripts/lib/webBuild.js';
import { startTestBackend } from './backend.js';

/** Serves the web build from the real backend for the whole run. WEB_DIR names a ready build. */
export default async function setUp() {
  const WEB_DIR = process.env.WEB_DIR;
  if (!WEB_DIR) await buildWebIfStale();
  const backend = await startTestBackend({ WEB_DIR });
  process.env.APP_URL = backend.url;
  return () => backend.stop();
}
