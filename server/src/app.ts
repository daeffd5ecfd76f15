import Fastify, { type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { notFound, replyWithFailure } from './http/failure';
import { allow, guardRoutes } from './http/guards';
import { SUBJECTS } from './subjects';

/** A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 256 * 1024;

export function buildApp(context: Context): FastifyInstance {
  const app = Fastify({ bodyLimit: BODY_LIMIT_BYTES, logger: { level: context.settings.logLevel } });
  app.setErrorHandler(replyWithFailure);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  guardRoutes(app, context);
  app.get('/health', allow('anyone'), (_request, reply) => reply.status(204).send());
  for (const routes of SUBJECTS) void app.register(async (scope) => routes(scope, context));
  return app;
}
