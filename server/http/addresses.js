import { hostname, networkInterfaces } from 'node:os';
import { ApiError } from '../errors.js';

const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];

export const networkAddresses = () =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

function ownNames({ mode, publicUrl }) {
  if (mode === 'production') return [publicUrl.hostname];
  if (mode === 'personal') return LOOPBACK_NAMES;
  const machine = hostname().toLowerCase();
  // Read afresh, since a laptop's address changes with its network.
  return [...LOOPBACK_NAMES, ...networkAddresses(), machine, `${machine}.local`];
}

/** Whether a page at `origin` may call the backend by the name in this request. */
function isOwnOrigin(settings, origin, request) {
  if (settings.mode === 'production') return origin === settings.publicUrl.origin;
  const ports = [request.port ?? 80, settings.devServerPort].filter(Boolean);
  return ownNames(settings).some((name) =>
    ports.some((port) => origin === new URL(`http://${name}:${port}`).origin),
  );
}

export const isPageLoad = ({ method, headers }) =>
  ['GET', 'HEAD'].includes(method) && Boolean(headers.accept?.includes('text/html'));

/** Turns away other sites' pages, and names that an outsider has pointed at this machine. */
export const guardAddresses = (settings) => async (request, reply) => {
  // A load balancer probes by IP address.
  if (settings.mode === 'production' && request.routeOptions.url === '/health') return;

  const name = request.hostname.toLowerCase();
  if (!ownNames(settings).includes(name) || request.port > 65535) {
    throw new ApiError('foreign_host');
  }
  const { origin } = request.headers;
  if (origin && !isOwnOrigin(settings, origin, request)) throw new ApiError('foreign_origin');

  // A browser keeps separate data for each name, so only one of the two may show the app.
  if (settings.mode !== 'production' && name === 'localhost' && isPageLoad(request)) {
    return reply.redirect(`http://127.0.0.1:${request.port ?? 80}${request.url}`, 307);
  }
};
