import { cardSchema } from '@quiz/core/cards/schemas';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { limitOf } from '../http/listLimit';
import type { RecordPath } from '../http/recordPath';
import { validate } from '../http/validate';
import { removePublished } from '../publishing/removal';
import { listCards, readCard } from './read';
import { saveCard } from './save';

export function cardRoutes(app: FastifyInstance, context: Context): void {
  app.get('/cards', allow('signedIn'), async (request) => listCards(context, callerOf(request), limitOf(request)));

  app.get<RecordPath>('/cards/:id', allow('signedIn'), async (request) =>
    readCard(context, callerOf(request), request.params.id),
  );

  app.post('/cards', allow('teacher'), async (request) => {
    const teacher = callerOf(request);
    return readCard(context, teacher, await saveCard(context, teacher, validate(cardSchema, request.body)));
  });

  app.delete<RecordPath>('/cards/:id', allow('teacher'), async (request, reply) => {
    const { schoolId } = callerOf(request);
    await context.db
      .transaction()
      .execute((transaction) => removePublished(transaction, 'cards', schoolId, request.params.id));
    return reply.status(204).send();
  });
}
