import type { User } from '@quiz/core/accounts/user';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import { digest, randomToken } from './secrets';
import { selectUsers, toUser } from './users';

export async function issueToken(db: Database, userId: string, now: number): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function userOfToken({ db }: Context, token: string): Promise<User | undefined> {
  const row = await selectUsers(db)
    .innerJoin('tokens', 'tokens.userId', 'users.id')
    .where('tokens.hash', '=', digest(token))
    .executeTakeFirst();
  return row && toUser(row);
}
