import { isSampleId } from '@quiz/core/bank/question';
import type { Translator } from './translator';

/** A sample question must not pass for one of the ministry's. */
export function describeQuestion(id: string, t: Translator): string {
  return t(isSampleId(id) ? 'question.sampleNumber' : 'question.number', { id });
}
