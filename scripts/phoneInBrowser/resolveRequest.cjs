const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '../..');

/** These keep their web twins, because the phone's file needs what a browser does not have. */
const NEED_A_PHONE = [
  'components/reminders/ReminderSync',
  'components/reminders/TimeRow',
  'components/ui/Screen',
  'notifications/permission',
  'platform/files',
  'storage/overflow',
  'storage/secret',
].map((name) => join(ROOT, `${name}.web.js`));

const TEXT_INPUT_STATE = require.resolve('react-native-web/dist/modules/TextInputState');
const TEXT_INPUT_STAND_IN = require.resolve('./textInputState.js');

function phoneFileFor(file, importer) {
  if (file === TEXT_INPUT_STATE && importer !== TEXT_INPUT_STAND_IN) return TEXT_INPUT_STAND_IN;
  if (file.startsWith(join(ROOT, 'node_modules')) || NEED_A_PHONE.includes(file)) return file;
  const phoneFile = file.replace(/\.web\.js$/, '.js');
  return existsSync(phoneFile) ? phoneFile : file;
}

/** A Metro resolver that takes the phone's file in place of each of the app's `.web.js` twins. */
module.exports = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  if (found.type !== 'sourceFile') return found;
  return { ...found, filePath: phoneFileFor(found.filePath, context.originModulePath) };
};
