import { array, type AnyObject, type ArraySchema } from 'yup';
import { referenceRule, saveSchema, titleRule } from '../publishing/schemas';
import { MAX_CARD_SIZE } from '../quiz/attempt';
import { MAX_CARD_STUDENTS } from './card';

function distinctIds(most: number): ArraySchema<string[], AnyObject> {
  return array(referenceRule)
    .required()
    .min(1)
    .max(most)
    .test('distinct', '${path} must not repeat an id', (ids) => new Set(ids).size === ids.length);
}

export const cardSchema = saveSchema.shape({
  title: titleRule,
  questionIds: distinctIds(MAX_CARD_SIZE),
  assignedTo: distinctIds(MAX_CARD_STUDENTS),
});
