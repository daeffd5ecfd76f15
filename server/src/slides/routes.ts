import { deckSchema } from '@quiz/core/slides/schemas';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { validate } from '../http/validate';
import { readDeck, saveDeck } from './store';

export function slideRoutes(app: FastifyInstance, context: Context): void {
  app.get('/slides', allow('signedIn'), async (request) => readDeck(context.db, callerOf(request).schoolId));

  app.post('/slides', allow('teacher'), async (request) =>
    saveDeck(context, callerOf(request).schoolId, validate(deckSchema, request.body)),
  );
}
