import { realpathSync } from 'node:fs';
import { ROOT } from './lib/project.js';

// npm runs `prepare` before it packs this folder, for `npm pack` and for an install from git. A
// package must carry its web build. It also runs after a plain install here, which needs none.

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const installingHere =
  ['ci', 'install', 'update'].includes(command) && realpathSync(project) === realpathSync(ROOT);

if (!installingHere) await import('./build-web.js');
