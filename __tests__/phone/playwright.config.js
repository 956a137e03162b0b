import { resolve } from 'node:path';
import browser from '../../playwright.config.js';

/** The same browser, on a build that takes the phone's own files. */
export default {
  ...browser,
  testDir: '.',
  globalSetup: './setup.js',
  outputDir: resolve(browser.outputDir),
};
