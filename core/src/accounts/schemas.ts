import { object, string, type InferType } from 'yup';
import { OFFICIAL_LANGUAGES } from '../languages';
import { CATEGORIES } from './user';

export const INVITE_CODE_LENGTH = 6;
export const PASSWORD_LENGTH = { min: 8, max: 200 };

/** Codes are read without regard to case or spaces. */
export function normalizeCode(typed: string): string {
  return typed.replace(/\s/g, '').toUpperCase();
}

/** Usernames ignore case and outer spaces. */
export function normalizeUsername(typed: string): string {
  return typed.trim().normalize('NFKC').toLowerCase();
}

const VISIBLE_TEXT = /^(?=.*\S)[^\p{Cc}]*$/u;

const code = string()
  .required()
  .max(40)
  .test('code', '${path} must have 6 characters', (typed) => normalizeCode(typed ?? '').length === INVITE_CODE_LENGTH);
const category = string().required().oneOf(CATEGORIES);
const newPassword = string().required().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);
const typedPassword = string().required().max(PASSWORD_LENGTH.max);

export const displayNameRule = string().required().max(80).matches(VISIBLE_TEXT, '${path} must be one line of text');
const usernameRule = string()
  .required()
  .matches(/^\s{0,20}[\p{L}\p{M}\p{N}._@-]{2,60}\s{0,20}$/u, '${path} must be 2 to 60 letters, digits or . _ @ -');

function isTimeZone(timeZone: string | undefined): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const newSchoolSchema = object({
  name: displayNameRule,
  timeZone: string().required().test('timeZone', '${path} must be an IANA zone, such as Europe/Rome', isTimeZone),
});
export const newTeacherSchema = object({ username: usernameRule, displayName: displayNameRule });
export const joinSchema = object({
  code,
  category,
  displayName: displayNameRule,
  username: usernameRule,
  password: newPassword,
});
export const signInSchema = object({ username: string().required().max(100), password: typedPassword });
export const passwordResetSchema = object({
  username: string().required().max(100),
  code: string().required().max(40),
  password: newPassword,
});
export const passwordChangeSchema = object({ currentPassword: typedPassword, password: newPassword });
export const accountDeletionSchema = object({ password: typedPassword });
export const profileChangeSchema = object({
  category: category.optional(),
  language: string().oneOf(OFFICIAL_LANGUAGES),
  pushToken: string().max(500).matches(VISIBLE_TEXT).nullable(),
});

export type NewSchool = InferType<typeof newSchoolSchema>;
export type NewTeacher = InferType<typeof newTeacherSchema>;
export type JoinRequest = InferType<typeof joinSchema>;
export type SignInRequest = InferType<typeof signInSchema>;
export type PasswordReset = InferType<typeof passwordResetSchema>;
export type PasswordChange = InferType<typeof passwordChangeSchema>;
export type AccountDeletion = InferType<typeof accountDeletionSchema>;
export type ProfileChange = InferType<typeof profileChangeSchema>;
