import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** The field's rule in the interface language, shown when the value breaks it. */
  rule: string;
}

export function FormField<Values extends FieldValues>({ control, name, rule, ...rest }: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && rule}
      {...rest}
    />
  );
}
