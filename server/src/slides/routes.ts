import type { SlideDeck } from '@quiz/core/slides/deck';
import { deckSchema } from '@quiz/core/slides/schemas';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { validate } from '../http/validate';
import { holdForSave, versionOf } from '../publishing/versions';
import { showUploads } from '../uploads/store';

const EMPTY_VERSION = versionOf([]);

export function slideRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/slides', allow('signedIn'), async (request): Promise<SlideDeck> => {
    const { schoolId } = callerOf(request);
    const row = await db.selectFrom('slideDecks').selectAll().where('id', '=', schoolId).executeTakeFirst();
    return { id: schoolId, schoolId, version: row?.version ?? EMPTY_VERSION, slides: JSON.parse(row?.slides ?? '[]') };
  });

  app.post('/slides', allow('teacher'), async (request): Promise<SlideDeck> => {
    const { schoolId } = callerOf(request);
    const sent = validate(deckSchema, request.body);
    const slides = sent.slides.map(({ imageKey, caption }) => ({ imageKey, caption: caption.trim() }));
    const deck = { id: schoolId, schoolId, version: versionOf(slides), slides };
    const row = { ...deck, slides: JSON.stringify(slides) };
    const imageKeys = slides.map(({ imageKey }) => imageKey);
    await db.transaction().execute(async (transaction) => {
      await holdForSave(transaction, 'slideDecks', deck, sent.basedOn, EMPTY_VERSION);
      await showUploads(transaction, { schoolId, shownIn: `deck ${schoolId}`, now: context.now() }, imageKeys);
      await transaction
        .insertInto('slideDecks')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
    });
    return deck;
  });
}
