import { z } from 'zod';
import { closeSession } from '../accounts/sessions.js';
import { deleteUser } from '../accounts/users.js';
import { bearerToken } from '../http/signedIn.js';
import { deleteHistory } from '../turns/history.js';
import { clientId, instant, NO_CONTENT } from './shapes.js';

// Strict, because a misspelt filter would otherwise widen the deletion.
const historyFilter = z.strictObject({
  habitId: clientId.optional().describe('Only this habit'),
  before: instant
    .optional()
    .describe('When the user asked, by their own clock. Later history goes too.'),
});

export async function accountRoutes(app, { db }) {
  app.post('/auth/signout', {
    schema: { summary: 'Revoke this token', response: NO_CONTENT },
    async handler(request, reply) {
      await closeSession(db, bearerToken(request));
      return reply.code(204).send();
    },
  });

  app.delete('/ai-history', {
    schema: {
      summary: "Delete the coach's stored replies",
      querystring: historyFilter,
      response: NO_CONTENT,
    },
    async handler({ user, query }, reply) {
      await deleteHistory(db, user.id, query.habitId);
      return reply.code(204).send();
    },
  });

  app.delete('/account', {
    schema: { summary: 'Delete the account, its sessions and its history', response: NO_CONTENT },
    async handler({ user }, reply) {
      await deleteUser(db, user.id);
      return reply.code(204).send();
    },
  });
}
