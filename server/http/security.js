import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { guardAddresses } from './addresses.js';

const SELF = "'self'";
const NONE = "'none'";

const CONTENT_POLICY = {
  defaultSrc: [SELF],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:'],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [SELF],
  frameAncestors: [NONE],
};

export async function addSecurity(app, settings) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: settings.mode === 'production' && { includeSubDomains: false },
  });
  app.addHook('onRequest', guardAddresses(settings));
  // Any origin that gets this far has passed the guard.
  await app.register(cors, { origin: true, methods: ['GET', 'HEAD', 'POST', 'DELETE'] });
}
