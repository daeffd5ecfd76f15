import type { FieldProps } from '../../components/form/Field';

type Preset = Partial<FieldProps>;

const VERBATIM: Preset = { autoCapitalize: 'none', autoCorrect: false };

export const USERNAME_FIELD: Preset = { ...VERBATIM, icon: 'person-outline', autoComplete: 'username' };
export const CODE_FIELD: Preset = {
  ...VERBATIM,
  icon: 'key-outline',
  autoCapitalize: 'characters',
  autoComplete: 'off',
};
export const PASSWORD_FIELD: Preset = {
  ...VERBATIM,
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
};
export const NEW_PASSWORD_FIELD: Preset = { ...PASSWORD_FIELD, autoComplete: 'new-password' };
