import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/project.js';
import { buildWebIfStale } from '../../scripts/lib/webBuild.js';
import { serve } from '../support/browserSetup.js';

const FOLDER = join(ROOT, 'build/phone-in-browser');

export default async function setUp() {
  await buildWebIfStale(FOLDER, { takesPhoneFiles: true });
  return serve(FOLDER);
}
