import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { OptionPickerProps } from './OptionPicker';

/** The library's picker for the web brings all of react-native-web into the first bundle, and runs it. */
export function OptionPicker<Value extends string | number>(props: OptionPickerProps<Value>): ReactNode {
  const { label, value, options, onChange, busy } = props.select;
  return (
    <select
      aria-label={label}
      disabled={busy}
      value={value}
      onChange={({ target }) => {
        const picked = options[target.selectedIndex];
        if (picked) onChange(picked.value);
      }}
      onFocus={props.onFocus}
      onBlur={props.onBlur}
      style={StyleSheet.flatten(props.style) as CSSProperties}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
