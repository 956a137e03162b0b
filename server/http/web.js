import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import { ApiError } from '../errors.js';
import { isPageLoad } from './addresses.js';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function setCaching(reply, path) {
  const hashed = HASHED_NAME.test(basename(path));
  reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build. A page load of any other path gets the app, whose router takes over. */
export async function serveWebBuild(app, webDir) {
  await app.register(async (files) => {
    await files.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      dotfiles: 'ignore',
      setHeaders: setCaching,
      suppressWarning: true,
    });
    files.setNotFoundHandler((request, reply) => {
      if (!isPageLoad(request)) throw new ApiError('not_found');
      return reply.sendFile('index.html');
    });
  });
}
