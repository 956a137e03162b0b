import { OperatorError } from '../server/errors.js';
import { readSettings } from '../server/settings.js';
import { checkModel } from './lib/modelCheck.js';
import { runCommand } from './lib/project.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  if (!settings.model) {
    throw new OperatorError(
      'No model is set, so the built-in coach answers. To use one, set MODEL_URL and MODEL_NAME (see docs/models.md).',
    );
  }

  const { name, url } = settings.model;
  console.log(`Asking ${name} at ${new URL(url).host} about a made-up habit.`);
  let isTooSlow = false;
  for await (const { kind, ok, says, tookMs } of checkModel(settings.model)) {
    if (!ok) throw new OperatorError(`${kind}: failed. ${says}`);
    console.log(`${kind}: ok in ${says}`);
    isTooSlow ||= tookMs > settings.turnTimeoutMs;
  }
  if (isTooSlow) {
    throw new OperatorError(
      `The model answers, but a turn may take only ${settings.turnTimeoutMs / 1000} s. If it was loading, run this again. Otherwise use a faster model or machine.`,
    );
  }
  console.log('The model works with the coach.');
});
