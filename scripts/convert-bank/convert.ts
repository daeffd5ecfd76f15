import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Category } from '@quiz/core/accounts/user';
import type { Texts } from '@quiz/core/languages';
import type { Statement } from '@quiz/server/bank/content';
import type { WritableBank } from '@quiz/server/bank/folder/writeFolder';
import { readCruscotto, readPatente, readRoadready, type CopiedStatement } from './copies';
import topics from './topics.json';

/** The ministry publishes one list for A1 and B and one for AM. A list's name starts its topics' ids. */
type List = 'AB' | 'AM';

const CATEGORIES_OF: Record<List, Category[]> = { AB: ['A1', 'B'], AM: ['AM'] };

function topicIdOf(list: List, { id, heading }: CopiedStatement): string {
  const topic = topics.find((known) => known.id.startsWith(list) && heading.startsWith(known.headingStart));
  if (!topic)
    throw new Error(`Statement ${id} has the unknown heading ${JSON.stringify(heading)}; add it to topics.json`);
  return topic.id;
}

/** Joins the clones in `copiesDir` into one bank. */
export async function convertCopies(copiesDir: string): Promise<WritableBank> {
  const patente = await readPatente(join(copiesDir, 'patente'));
  const cruscotto = await readCruscotto(join(copiesDir, 'cruscotto'));
  const translations = await readRoadready(join(copiesDir, 'roadready-it'));
  const figurePaths = new Map<string, string>();

  function toStatement(list: List, copied: CopiedStatement): Statement {
    const { id, group, correct, figurePath, text } = copied;
    const texts: Texts = { it: text };
    for (const [language, textsById] of translations) {
      const translation = textsById.get(id);
      if (translation) texts[language] = translation;
    }
    const imageKey = figurePath && `${list.toLowerCase()}-${basename(figurePath)}`;
    if (imageKey) figurePaths.set(imageKey, figurePath);
    const topicId = topicIdOf(list, copied);
    return { id, group, topicId, categories: CATEGORIES_OF[list], correct, imageKey, retired: false, texts };
  }

  const statements = [
    ...patente.statements.map((copied) => toStatement('AB', copied)),
    ...cruscotto.map((copied) => toStatement('AM', copied)),
  ];
  const figures = new Map<string, Buffer>();
  for (const [imageKey, path] of figurePaths) figures.set(imageKey, await readFile(path));
  return {
    about: { title: 'Listato ministeriale AM, A1, B', edition: patente.edition, sample: false },
    topics: topics.map(({ id, names }) => ({ id, order: Number(id.replace(/\D/g, '')), names })),
    statements,
    figures,
  };
}
