import { randomSecret } from '../../server/accounts/secrets.js';
import {
  findUser,
  grantPremium,
  replacePassword,
  revokePremium,
} from '../../server/accounts/users.js';
import { openDatabase } from '../../server/db/open.js';
import { OperatorError } from '../../server/errors.js';
import { readSettings } from '../../server/settings.js';

export const ACCOUNT_COMMANDS = {
  async grant(db, { id, email }) {
    await grantPremium(db, id);
    return `${email} has premium until you revoke it.`;
  },

  async revoke(db, { id, email }) {
    await revokePremium(db, id);
    return `${email} no longer has premium.`;
  },

  // The password is made here, so that it never passes through the shell's history.
  async 'reset-password'(db, { id, email }) {
    const password = randomSecret(12);
    await replacePassword(db, id, password);
    return `${email} is signed out everywhere. The new password is: ${password}`;
  },
};

/** Resolves to the line to show the operator. */
export async function runAccountCommand(name, email, env) {
  const db = await openDatabase(readSettings(env));
  try {
    const user = await findUser(db, email.trim().toLowerCase());
    if (!user) throw new OperatorError(`There is no account for ${email}.`);
    return await ACCOUNT_COMMANDS[name](db, user);
  } finally {
    await db.destroy();
  }
}
