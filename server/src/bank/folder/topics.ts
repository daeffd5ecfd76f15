import type { Topic } from '@quiz/core/bank/question';
import { LANGUAGES, type Texts } from '@quiz/core/languages';
import { MAX_NAME_LENGTH, MAX_TOPICS } from '../limits';
import { quoted, type Problems } from '../problems';
import type { FolderFile } from './files';
import { readTable } from './table';

export function readTopics(file: FolderFile, problems: Problems): Topic[] {
  const topics: Topic[] = [];
  readTable(file, { required: ['id', 'order', 'it'], maxRows: MAX_TOPICS }, problems, (row) => {
    const order = row.cell('order');
    if (order === '' || !Number.isSafeInteger(Number(order)))
      row.report(`order ${quoted(order)} must be a whole number`);
    const names: Texts = { it: row.text('it', MAX_NAME_LENGTH) };
    for (const language of LANGUAGES) {
      const name = language !== 'it' && row.optionalText(language, MAX_NAME_LENGTH);
      if (name) names[language] = name;
    }
    topics.push({ id: row.id('id'), order: Number(order), names });
  });
  return topics;
}
