import { randomUUID } from 'node:crypto';
import type { School } from '@quiz/core/accounts/replies';
import { INVITE_CODE_LENGTH, newSchoolSchema, newTeacherSchema } from '@quiz/core/accounts/schemas';
import type { NewSchool, NewTeacher } from '@quiz/core/accounts/schemas';
import type { Context } from '../context';
import { lockName } from '../database/lock';
import type { Database } from '../database/tables';
import { validate } from '../http/validate';
import { hashPassword } from './passwords';
import { randomCode, randomPassword } from './secrets';
import { createUser } from './users';

export const DEFAULT_TIME_ZONE = 'Europe/Rome';

export interface FirstCredentials {
  username: string;
  password: string;
}

export interface CreatedSchool {
  schoolId: string;
  inviteCode: string;
  teacher: FirstCredentials;
}

async function unusedInviteCode(db: Database): Promise<string> {
  const code = randomCode(INVITE_CODE_LENGTH);
  const holder = await db.selectFrom('schools').select('id').where('inviteCode', '=', code).executeTakeFirst();
  return holder ? unusedInviteCode(db) : code;
}

export function readSchool(db: Database, id: string): Promise<School> {
  return db.selectFrom('schools').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function replaceInviteCode(db: Database, id: string): Promise<School> {
  const inviteCode = await unusedInviteCode(db);
  return db.updateTable('schools').set({ inviteCode }).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export async function addTeacher(
  db: Database,
  schoolId: string,
  teacher: NewTeacher,
  now: number,
): Promise<FirstCredentials> {
  const password = randomPassword();
  const { username } = await createUser(db, {
    ...validate(newTeacherSchema, teacher),
    schoolId,
    role: 'teacher',
    category: 'B',
    passwordHash: await hashPassword(password),
    createdAt: now,
  });
  return { username, password };
}

async function insertSchool(db: Database, school: NewSchool, teacher: NewTeacher, now: number): Promise<CreatedSchool> {
  const { name, timeZone } = validate(newSchoolSchema, school);
  const schoolId = randomUUID();
  const inviteCode = await unusedInviteCode(db);
  await db.insertInto('schools').values({ id: schoolId, name: name.trim(), timeZone, inviteCode }).execute();
  return { schoolId, inviteCode, teacher: await addTeacher(db, schoolId, teacher, now) };
}

export function createSchool({ db, now }: Context, school: NewSchool, teacher: NewTeacher): Promise<CreatedSchool> {
  return db.transaction().execute((transaction) => insertSchool(transaction, school, teacher, now()));
}

/** Does nothing where a school exists, also when two servers start at once. */
export function createFirstSchool({ db, now }: Context): Promise<CreatedSchool | undefined> {
  return db.transaction().execute(async (transaction) => {
    await lockName(transaction, 'firstSchool');
    if (await transaction.selectFrom('schools').select('id').limit(1).executeTakeFirst()) return undefined;
    const school = { name: 'Autoscuola', timeZone: DEFAULT_TIME_ZONE };
    return insertSchool(transaction, school, { username: 'teacher', displayName: 'Teacher' }, now());
  });
}
