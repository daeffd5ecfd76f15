import type { User } from '@quiz/core/accounts/user';
import { perContext, type Context } from '../context';
import { batched } from '../database/batch';
import { isAmong } from '../database/jsonRows';
import { prepared } from '../database/prepared';
import type { Database } from '../database/tables';
import { DAY_MS } from '../durations';
import { digest, randomToken } from './secrets';
import { selectUsers, toUser } from './users';

const IDLE_LIFETIME_MS = 180 * DAY_MS;

export async function issueToken(db: Database, userId: string, now: number): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

const readHolders = prepared((db, hashes) =>
  selectUsers(db)
    .innerJoin('tokens', 'tokens.userId', 'users.id')
    .select(['hash', 'lastUsedAt'])
    .where(isAmong(db, 'hash', hashes)),
);

async function usersOfHashes({ db, now }: Context, hashes: readonly string[]): Promise<(User | null)[]> {
  const rows = (await readHolders(db, hashes)).filter(({ lastUsedAt }) => lastUsedAt > now() - IDLE_LIFETIME_MS);
  // Use is noted once a day, so that reading does not cost a write.
  const unnoted = rows.filter(({ lastUsedAt }) => lastUsedAt < now() - DAY_MS).map(({ hash }) => hash);
  if (unnoted.length > 0)
    await db.updateTable('tokens').set({ lastUsedAt: now() }).where('hash', 'in', unnoted).execute();
  const users = new Map(rows.map((row) => [row.hash, toUser(row)]));
  return hashes.map((hash) => users.get(hash) ?? null);
}

const lookupOf = perContext((context) => batched((hashes: readonly string[]) => usersOfHashes(context, hashes)));

export function userOfToken(context: Context, token: string): Promise<User | null> {
  return lookupOf(context)(digest(token));
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', digest(token)).execute();
}

export async function revokeTokensOf(db: Database, userId: string, keptToken: string = ''): Promise<void> {
  await db.deleteFrom('tokens').where('userId', '=', userId).where('hash', '!=', digest(keptToken)).execute();
}

export async function forgetIdleTokens({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('lastUsedAt', '<=', now() - IDLE_LIFETIME_MS)
    .execute();
}
