import { realpathSync } from 'node:fs';
import { ROOT } from './lib/project.js';

// npm runs `prepare` before it packs this folder, for `npm pack` and for an install from git. A
// package must carry its web build. It also runs after a plain install here, which needs none.

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? ROOT;
const installingHere =
  ['ci', 'install', 'update'].includes(command) && realpathSync(project) === realpathSync(ROOT);

if (!installingHere) await import('./build-web.js');
