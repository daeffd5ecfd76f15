import { array, object, string } from 'yup';
import { referenceRule, saveSchema } from '../publishing/schemas';
import { MAX_CAPTION_LENGTH, MAX_SLIDES } from './deck';

const slideSchema = object({ imageKey: referenceRule, caption: string().defined().max(MAX_CAPTION_LENGTH) });

export const deckSchema = saveSchema.omit(['id']).shape({
  slides: array(slideSchema.required()).required().max(MAX_SLIDES),
});
