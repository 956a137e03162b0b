import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { loggerOptions } from './http/logging.js';
import { sendProblem } from './http/problems.js';
import { addSecurity } from './http/security.js';
import { drainOnClose } from './http/shutdown.js';
import { requireSession } from './http/signedIn.js';
import { serveWebBuild } from './http/web.js';
import { accountRoutes } from './routes/account.js';
import { authRoutes } from './routes/auth.js';
import { coachRoutes } from './routes/coach.js';
import { entitlementRoutes } from './routes/entitlement.js';
import { serviceRoutes } from './routes/service.js';
import { createDeadlines } from './turns/deadlines.js';

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Single Habit Tracker', version: '1' },
  components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
};

/** HTTP clients often name a content type on a call that has no body. */
async function ignoreTypeOfEmptyBody({ headers }) {
  const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}

async function apiRoutes(api, services) {
  api.removeContentTypeParser('text/plain');
  api.addHook('onRequest', ignoreTypeOfEmptyBody);
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  api.register(serviceRoutes, services);
  api.register(authRoutes, services);
  api.register(async (signedIn) => {
    requireSession(signedIn, services.db);
    signedIn.register(accountRoutes, services);
    signedIn.register(entitlementRoutes, services);
    signedIn.register(coachRoutes, services);
  });
}

/** The whole HTTP surface, not yet listening. The caller owns `db`. */
export async function buildApp({ settings, db, coach, logStream }) {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    trustProxy: settings.trustProxy,
    bodyLimit: 4 * 1024,
    requestTimeout: 30_000,
    frameworkErrors: sendProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);

  const deadlines = createDeadlines(settings.turnTimeoutMs);
  drainOnClose(app, deadlines);
  await addSecurity(app, settings);
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  await app.register(apiRoutes, { settings, db, coach, deadlines });
  await serveWebBuild(app, settings.webDir);
  return app;
}
