import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { array, boolean, number, object, string, type Schema } from 'yup';
import { LANGUAGES, type Language } from '@quiz/core/languages';

/** A statement as the public copies have it. */
export interface CopiedStatement {
  id: string;
  group: string;
  /** The ministry's heading of its topic. */
  heading: string;
  correct: boolean;
  figurePath: string | null;
  text: string;
}

const patenteSchema = object({
  source_version: string().required(),
  questions: array(
    object({
      id: number().required(),
      quesito_id: number().required(),
      topic: string().required(),
      statement_it: string().required(),
      answer: boolean().required(),
      image: string().nullable(),
    }),
  ).required(),
});

const cruscottoSchema = object({
  quesiti: array(
    object({
      codice: string().required(),
      titolo: string().required(),
      domande: array(
        object({
          codice: string().required(),
          testo: string().required(),
          corretta: boolean().required(),
          immagine: string().nullable(),
        }),
      ).required(),
    }),
  ).required(),
});

const translationSchema = object({ text: string().defined() }).required();

async function readJson<Content>(path: string, check: (json: object) => Content): Promise<Content> {
  try {
    return check(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    throw new Error(`${path}: ${error instanceof Error ? error.message : error}`, { cause: error });
  }
}

function strictly<Content>(schema: Schema<Content>): (json: unknown) => Content {
  return (json) => schema.validateSync(json, { strict: true });
}

/** The list for A1 and B, with the year and month of its edition. */
export async function readPatente(clone: string): Promise<{ edition: string; statements: CopiedStatement[] }> {
  const folder = join(clone, 'content/out');
  const list = await readJson(join(folder, 'questions.json'), strictly(patenteSchema));
  const statements = list.questions.map((question) => ({
    id: String(question.id),
    group: String(question.quesito_id),
    heading: question.topic,
    correct: question.answer,
    figurePath: question.image ? join(folder, 'images', basename(question.image)) : null,
    text: question.statement_it,
  }));
  return { edition: list.source_version.slice(0, 'YYYY-MM'.length), statements };
}

/** The list for AM. */
export async function readCruscotto(clone: string): Promise<CopiedStatement[]> {
  const list = await readJson(join(clone, 'data/raw/am.json'), strictly(cruscottoSchema));
  return list.quesiti.flatMap((quesito) =>
    quesito.domande.map((domanda) => ({
      id: domanda.codice,
      group: quesito.codice,
      heading: quesito.titolo,
      correct: domanda.corretta,
      figurePath: domanda.immagine ? join(clone, 'data/media/pdf', basename(domanda.immagine)) : null,
      text: domanda.testo,
    })),
  );
}

/** Translations by question id, for each of the app's languages that the clone has. */
export async function readRoadready(clone: string): Promise<Map<Language, Map<string, string>>> {
  const folder = join(clone, 'content/listato/translations');
  const names = await readdir(folder);
  const translations = new Map<Language, Map<string, string>>();
  for (const language of LANGUAGES.filter((code) => code !== 'it' && names.includes(`${code}.json`))) {
    const entries = await readJson(join(folder, `${language}.json`), (json) =>
      Object.entries(json).map(
        ([key, value]) => [key.replace(/^q-/, ''), strictly(translationSchema)(value).text] as const,
      ),
    );
    translations.set(language, new Map(entries));
  }
  return translations;
}
