import { object, string, type InferType } from 'yup';
import { displayNameRule } from '../accounts/schemas';
import { MAX_TITLE_LENGTH } from './published';

export const titleRule = displayNameRule.max(MAX_TITLE_LENGTH);
export const referenceRule = string().required().max(100);

/** With an `id`, sending again saves nothing new. Without `basedOn`, a save replaces whatever is stored. */
export const saveSchema = object({ id: string().uuid(), basedOn: referenceRule.optional() });

export type Save = InferType<typeof saveSchema>;
