import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { allow } from '../http/guards';

/** Only files under these paths have their content's hash in their name. */
const HASHED_FILES = /^(_expo|assets)\//;

function send(reply: FastifyReply, file: string): FastifyReply {
  const caching = HASHED_FILES.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
  return reply.header('cache-control', caching).header('vary', 'accept-encoding').sendFile(file);
}

export async function webRoutes(app: FastifyInstance, { settings }: Context): Promise<void> {
  await app.register(fastifyStatic, {
    root: settings.webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });
  const options = { ...allow('anyone'), compress: false as const };
  for (const page of ['/', '/app', '/app/*']) app.get(page, options, (_request, reply) => send(reply, 'index.html'));
  app.get('/*', options, (request: FastifyRequest<{ Params: { '*': string } }>, reply) =>
    send(reply, request.params['*']),
  );
}
