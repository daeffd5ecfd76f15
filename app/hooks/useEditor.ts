import { useState } from 'react';
import { useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { CHANGED_MEANWHILE, type Published } from '@quiz/core/publishing/published';
import { useDesk } from '../context/DeskContext';
import type { Failure } from '../services/api/failure';
import type { Action } from './useAction';
import { useActionForm, type ActionForm } from './useActionForm';
import { useLeavingAction, type LeavingAction } from './useLeavingAction';

export interface Editor<Values extends FieldValues> extends ActionForm<Values> {
  unsaved: boolean;
  /** A save was stopped by a field that breaks its rule. */
  invalid: boolean;
  saving: boolean;
  failure: Failure | null;
  /** A colleague's change stopped the last save; the next one replaces it. */
  conflict: boolean;
  /** Null until the record has been saved once. */
  removal: Action<void> | null;
}

interface Options<Values> {
  path: string;
  schema: AnyObjectSchema;
  stored: Published | undefined;
  values: DefaultValues<Values>;
  /** How many pages to go back after a removal. */
  pagesToList?: number;
}

/** The form for something that a teacher publishes. It leaves the page once that is saved or removed. */
export function useEditor<Values extends FieldValues>(options: Options<Values>): Editor<Values> {
  const { path, schema, stored, values, pagesToList } = options;
  const { device } = useDesk();
  const [id] = useState(() => stored?.id ?? device.newId());

  const save: LeavingAction<Values> = useLeavingAction((api, content: Values) =>
    api.call('POST', path, { ...content, id, basedOn: conflict ? undefined : stored?.version }),
  );
  const conflict = save.failure?.kind === 'refused' && save.failure.code === CHANGED_MEANWHILE;
  const removal = useLeavingAction((api) => api.call('DELETE', `${path}/${id}`), pagesToList);
  const form = useActionForm(schema, values, save);
  const { isDirty, errors } = useFormState({ control: form.control });

  return {
    ...form,
    unsaved: isDirty && !save.done && !removal.done,
    invalid: Object.keys(errors).length > 0,
    saving: save.busy,
    failure: save.failure,
    conflict,
    removal: stored ? removal : null,
  };
}
