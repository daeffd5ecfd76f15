import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { CHANGED_MEANWHILE, type Published } from '@quiz/core/publishing/published';
import { useDesk } from '../context/DeskContext';
import type { Failure } from '../services/api/failure';
import type { Action } from './useAction';
import { useActionForm, type ActionForm } from './useActionForm';
import { useServerAction } from './useServerAction';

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
  const { path, schema, stored, values, pagesToList = 1 } = options;
  const navigation = useNavigation();
  const { device } = useDesk();
  const [id] = useState(() => stored?.id ?? device.newId());
  const [pagesBack, setPagesBack] = useState(0);

  function thenLeaving<Input>(action: Action<Input>, pages: number): Action<Input> {
    const run = async (input: Input): Promise<boolean> => {
      const worked = await action.run(input);
      if (worked) setPagesBack(pages);
      return worked;
    };
    return { ...action, run };
  }

  const save: Action<Values> = useServerAction((api, content: Values) =>
    api.call('POST', path, { ...content, id, basedOn: conflict ? undefined : stored?.version }),
  );
  const conflict = save.failure?.kind === 'refused' && save.failure.code === CHANGED_MEANWHILE;
  const removal = useServerAction((api) => api.call('DELETE', `${path}/${id}`));
  const form = useActionForm(schema, values, thenLeaving(save, 1));
  const { isDirty, errors } = useFormState({ control: form.control });

  useEffect(() => {
    if (pagesBack > 0) navigation.dispatch(StackActions.pop(pagesBack));
  }, [navigation, pagesBack]);

  return {
    ...form,
    unsaved: isDirty && pagesBack === 0,
    invalid: Object.keys(errors).length > 0,
    saving: save.busy,
    failure: save.failure,
    conflict,
    removal: stored ? thenLeaving(removal, pagesToList) : null,
  };
}
