import { useState, type CSSProperties, type ReactNode } from 'react';
import { isDay } from '@quiz/core/sheets/day';
import { colors, sizes, space, typeScale, weights } from '../../constants/theme';
import { typeface } from '../../constants/typeface';
import { useTranslation } from '../../hooks/useTranslation';
import { describeDay } from '../../i18n/describeDay';
import type { DateTimeFieldProps } from './DateTimeField';
import { FieldFrame } from './FieldFrame';

const [size, line, weight] = typeScale.input;
const INPUT_STYLE = {
  ...typeface(weights[weight], size, line),
  flex: 1,
  width: 0,
  minWidth: '7.5em',
  minHeight: sizes.touch,
  padding: `0 ${space.md}px 0 ${space.xs}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
} as CSSProperties;

/** The browser's own control, which brings its own icon. */
export function DateTimeField({ label, mode, value, onChange, error, min, max }: DateTimeFieldProps): ReactNode {
  const t = useTranslation();
  const [focused, setFocused] = useState(false);
  // The browser orders day and month by its own language, so the day is spelt out beneath.
  const hint = isDay(value) ? describeDay(value, t) : undefined;
  return (
    <FieldFrame label={label} hint={hint} error={error} focused={focused}>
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
