import type { FastifyInstance } from 'fastify';
import { invalidRequest, notFound } from './failure';

const ESCAPED_NUL = /(?<!\\)(?:\\\\)*\\u0000/;

/** PostgreSQL cannot store or compare a NUL, so it is refused here, once, for every route and both databases. */
export function screenInput(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const { headers } = request;
    // HTTP clients name a content type even for a call that has no body.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    done(request.url.includes('%00') ? notFound('address') : undefined);
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text.includes('\\u0000') && ESCAPED_NUL.test(text)) done(invalidRequest('Text cannot hold a NUL character'));
    else void parseJson(request, text, done);
  });
}
