import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Tappable } from '../Tappable';
import { OptionPicker } from './OptionPicker';
import { SelectFace, type SelectProps } from './SelectFace';

/** On iOS the picker is a tall wheel, so it opens in a dialog. */
export function Select<Value extends string | number>(props: SelectProps<Value>): ReactNode {
  const { label, value, options, busy, onChange } = props;
  const t = useTranslation();
  // The wheel reports every stop on its way, so only the last one is passed on.
  const [wheel, setWheel] = useState<Value | null>(null);
  const close = (): void => {
    setWheel(null);
    if (wheel !== null && wheel !== value) onChange(wheel);
  };
  return (
    <SelectFace {...props}>
      <Tappable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        disabled={busy}
        onPress={() => setWheel(value)}
        style={StyleSheet.absoluteFill}
      />
      {wheel !== null ? (
        <Dialog label={label} onClose={close}>
          <OptionPicker select={{ ...props, value: wheel, onChange: setWheel }} />
          <Button label={t('common.done')} onPress={close} />
        </Dialog>
      ) : null}
    </SelectFace>
  );
}
