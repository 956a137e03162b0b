import { sql } from 'kysely';
import { z } from 'zod';
import { recipient, replies } from './shapes.js';

export async function serviceRoutes(app, { db, settings, coach }) {
  app.get('/health', {
    schema: {
      summary: 'Whether the backend and its database answer',
      response: replies({ 200: z.object({ status: z.literal('ok') }) }),
    },
    async handler() {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  });

  app.get('/service', {
    schema: {
      summary: 'What the app needs to know before anyone signs in',
      response: replies({
        200: z.object({ sellsPremium: z.boolean(), needsPairingCode: z.boolean(), recipient }),
      }),
    },
    handler: async () => ({
      sellsPremium: settings.sellsPremium,
      needsPairingCode: Boolean(settings.pairingCode),
      recipient: coach.recipient,
    }),
  });

  app.get('/openapi.json', {
    schema: { summary: 'This document', response: replies({ 200: z.looseObject({}) }) },
    handler: async () => app.swagger(),
  });
}
