import { z } from 'zod';
import { entitlementOf, recordReceipt } from '../accounts/users.js';
import { ApiError } from '../errors.js';
import { clientId, instant, recipient, replies } from './shapes.js';

const receipt = z.object({ userId: clientId, planId: clientId, expiresAt: instant });

const response = replies({
  200: z.object({
    entitlement: z.enum(['free', 'premium']),
    checkedAt: instant,
    expiresAt: instant.nullable().describe('Null when free, or when granted by the operator'),
    recipient,
    sellsPremium: z.boolean(),
  }),
});

const LATEST_EXPIRY = Date.parse('9999-12-31T23:59:59.999Z');

function reasonToRefuse({ user, body }, { sellsPremium }) {
  if (!sellsPremium) return 'Premium is not sold here. The person who runs this server grants it.';
  if (body.userId !== user.id) return 'This purchase belongs to another account.';
  if (Date.parse(body.expiresAt) <= Date.now()) return 'This subscription has ended.';
  return null;
}

export async function entitlementRoutes(app, { db, settings, coach }) {
  const statusOf = (user) => ({
    ...entitlementOf(user, settings),
    checkedAt: new Date().toISOString(),
    recipient: coach.recipient,
    sellsPremium: settings.sellsPremium,
  });

  app.get('/entitlement', {
    schema: { summary: 'Whether this account has premium', response },
    handler: async ({ user }) => statusOf(user),
  });

  app.post('/entitlement', {
    schema: { summary: 'Hand in a Billing receipt', body: receipt, response },
    async handler(request) {
      const message = reasonToRefuse(request, settings);
      if (message) throw new ApiError('receipt_refused', { message });
      const expiresAt = new Date(Math.min(Date.parse(request.body.expiresAt), LATEST_EXPIRY));
      return statusOf(await recordReceipt(db, request.user.id, expiresAt));
    },
  });
}
