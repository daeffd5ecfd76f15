import { MAX_PARTS_PER_REQUEST } from '@quiz/core/bank/manifest';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { array, object, type AnyObject } from 'yup';
import type { Context } from '../context';
import { notFound } from '../http/failure';
import { allow } from '../http/guards';
import { validate } from '../http/validate';
import { allowMedia } from '../media/access';
import { isContentHash } from '../media/contentHash';
import { PRIVATE_AND_IMMUTABLE } from '../media/routes';
import { noBank } from './catalog';
import { chooseEncoding, Downloads, type Encoding } from './downloads';
import { findCurrentVersion, isFigure } from './store';

const partsRequestSchema = object({
  hashes: array<AnyObject, string>()
    .required()
    .max(MAX_PARTS_PER_REQUEST)
    .test('hashes', 'hashes must all be part hashes', (hashes) => hashes.every(isContentHash)),
});

async function sendJson(
  request: FastifyRequest,
  reply: FastifyReply,
  makeBody: (encoding: Encoding) => Promise<Buffer>,
): Promise<FastifyReply> {
  const encoding = chooseEncoding(request.headers['accept-encoding']);
  const body = await makeBody(encoding);
  if (encoding !== 'identity') void reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(body);
}

export function bankRoutes(app: FastifyInstance, context: Context): void {
  const downloads = new Downloads(context);
  allowMedia(context, (_user, key) => isFigure(context.db, key));

  app.get<{ Querystring: { bankVersion?: unknown } }>('/bank', allow('signedIn'), async (request, reply) => {
    const bankVersion = await findCurrentVersion(context.db);
    if (!bankVersion) throw noBank();
    if (request.query.bankVersion === bankVersion) return reply.status(204).send();
    return sendJson(request, reply, (encoding) => downloads.manifest(bankVersion, encoding));
  });

  app.post('/bank/parts', allow('signedIn'), async (request, reply) => {
    const { hashes } = validate(partsRequestSchema, request.body);
    return sendJson(request, reply, (encoding) => downloads.parts(hashes, encoding));
  });

  app.get<{ Params: { hash: string } }>('/bank/packs/:hash', allow('signedIn'), async (request, reply) => {
    if (!isContentHash(request.params.hash)) throw notFound('pack');
    const body = await downloads.pack(request.params.hash);
    return reply.type('application/octet-stream').header('cache-control', PRIVATE_AND_IMMUTABLE).send(body);
  });
}
