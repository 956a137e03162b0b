#!/usr/bin/env node
import './lib/smallHeap.js';
import { OperatorError } from '../server/errors.js';
import { ACCOUNT_COMMANDS, runAccountCommand } from './lib/operator.js';
import { runCommand } from './lib/project.js';
import { serve } from './lib/serve.js';

const USAGE = `Usage: single-habit-tracker [command]

  (no command)          Serve the app and its backend
  grant EMAIL           Give an account premium
  revoke EMAIL          End an account's premium
  reset-password EMAIL  Set and print a new password
  check-model           Try the configured model and say what is wrong

Settings come from the environment or from .env: PORT, DATA_DIR, MODE, DATABASE_URL,
MODEL_URL, MODEL_NAME, MODEL_KEY, and the others in docs/backend.md.`;

const [command, ...args] = process.argv.slice(2);

await runCommand(async () => {
  if (!command) {
    await serve(process.env);
  } else if (['help', '--help', '-h'].includes(command)) {
    console.log(USAGE);
  } else if (command === 'check-model') {
    await import('./check-model.js');
  } else if (Object.hasOwn(ACCOUNT_COMMANDS, command) && args.length === 1) {
    console.log(await runAccountCommand(command, args[0], process.env));
  } else {
    throw new OperatorError(USAGE);
  }
});
