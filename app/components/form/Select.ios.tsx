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
  const { label, value, options, disabled } = props;
  const t = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <SelectFace {...props}>
      <Tappable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      {open ? (
        <Dialog label={label} onClose={close}>
          <OptionPicker select={props} />
          <Button label={t('common.done')} onPress={close} />
        </Dialog>
      ) : null}
    </SelectFace>
  );
}
