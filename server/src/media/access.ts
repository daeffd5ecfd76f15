import type { User } from '@quiz/core/accounts/user';
import { perContext, type Context } from '../context';

/** Says whether the key is one of this subject's files and the user may read it. */
export type MediaRule = (user: User, key: string) => Promise<boolean>;

const rulesOf = perContext((): MediaRule[] => []);

/** Called by a subject as it registers its routes. `GET /media/{key}` serves only what some rule allows. */
export function allowMedia(context: Context, rule: MediaRule): void {
  rulesOf(context).push(rule);
}

export async function mayReadMedia(context: Context, user: User, key: string): Promise<boolean> {
  for (const rule of rulesOf(context)) if (await rule(user, key)) return true;
  return false;
}
