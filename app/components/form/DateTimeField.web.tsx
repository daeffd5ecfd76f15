import { useState, type CSSProperties, type ReactNode } from 'react';
import { colors, sizes, space, typeScale, weights } from '../../constants/theme';
import { typeface } from '../../constants/typeface';
import type { DateTimeFieldProps } from './DateTimeField';
import { FieldFrame } from './FieldFrame';

const [size, line, weight] = typeScale.input;
const INPUT_STYLE = {
  ...typeface(weights[weight], size, line),
  flex: 1,
  width: 0,
  minHeight: sizes.touch,
  padding: `0 ${space.md}px 0 ${space.xs}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
} as CSSProperties;

/** The browser's own control, which brings its own icon. */
export function DateTimeField({ label, mode, value, onChange, error, min, max }: DateTimeFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} focused={focused}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...{ value, min, max }}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={INPUT_STYLE}
      />
    </FieldFrame>
  );
}
