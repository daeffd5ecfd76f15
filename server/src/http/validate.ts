import { ValidationError, type InferType, type Schema } from 'yup';
import { invalidRequest } from './failure';

/** Checks without coercing, defaulting or dropping unknown fields: take the fields by name from the result. */
export function validate<Rules extends Schema>(schema: Rules, value: unknown, context?: object): InferType<Rules> {
  try {
    return schema.validateSync(value ?? null, { strict: true, context, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path || undefined;
    // yup's own message for a wrong type quotes the value, which may be a password.
    if (!field && (error.type === 'typeError' || error.type === 'nullable')) {
      throw invalidRequest('The body must be a JSON object');
    }
    throw invalidRequest(error.type === 'typeError' ? `${field} has the wrong type` : error.message, field);
  }
}
