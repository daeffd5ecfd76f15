import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import type { SelectProps } from './SelectFace';

interface Props<Value extends string | number> extends Pick<PickerProps, 'style' | 'onFocus' | 'onBlur'> {
  select: SelectProps<Value>;
}

export function OptionPicker<Value extends string | number>({ select, ...picker }: Props<Value>): ReactNode {
  const { label, value, options, onChange, disabled } = select;
  return (
    <Picker
      aria-label={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={value}
      // A browser reports every value as text, so the option is found by its position.
      onValueChange={(_, position) => onChange(options[position]?.value ?? value)}
      {...picker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
