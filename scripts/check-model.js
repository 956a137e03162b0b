import { OperatorError } from '../server/errors.js';
import { readSettings } from '../server/settings.js';
import { checkModel } from './lib/modelCheck.js';
import { runCommand } from './lib/project.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  if (!settings.model) {
    throw new OperatorError(
      'No model is set, so the built-in coach answers. To use one, set MODEL_URL and MODEL_NAME (see docs/coach.md).',
    );
  }

  const { name, url } = settings.model;
  console.log(`Asking ${name} at ${new URL(url).host} about a made-up habit.`);
  for await (const { kind, ok, says } of checkModel(settings)) {
    if (!ok) throw new OperatorError(`${kind}: failed. ${says}`);
    console.log(`${kind}: ok in ${says}`);
  }
  console.log('The model works with the coach.');
});
