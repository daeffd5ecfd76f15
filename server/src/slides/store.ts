import type { Save } from '@quiz/core/publishing/schemas';
import type { SlideDeck } from '@quiz/core/slides/deck';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import { holdForSave, versionOf } from '../publishing/versions';
import { showUploads } from '../uploads/store';

const EMPTY_VERSION = versionOf([]);

/** A school that has saved none has an empty deck. */
export async function readDeck(db: Database, schoolId: string): Promise<SlideDeck> {
  const row = await db.selectFrom('slideDecks').selectAll().where('id', '=', schoolId).executeTakeFirst();
  return { id: schoolId, schoolId, version: row?.version ?? EMPTY_VERSION, slides: JSON.parse(row?.slides ?? '[]') };
}

export async function saveDeck(
  { db, now }: Context,
  schoolId: string,
  request: Pick<SlideDeck, 'slides'> & Pick<Save, 'basedOn'>,
): Promise<SlideDeck> {
  const slides = request.slides.map(({ imageKey, caption }) => ({ imageKey, caption: caption.trim() }));
  const deck = { id: schoolId, schoolId, version: versionOf(slides), slides };
  const row = { ...deck, slides: JSON.stringify(slides) };
  const imageKeys = slides.map(({ imageKey }) => imageKey);
  await db.transaction().execute(async (transaction) => {
    await holdForSave(transaction, 'slideDecks', deck, request.basedOn, EMPTY_VERSION);
    await showUploads(transaction, { schoolId, shownIn: `deck ${schoolId}`, now: now() }, imageKeys);
    await transaction
      .insertInto('slideDecks')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  });
  return deck;
}
