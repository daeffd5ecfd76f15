import { Migrator, type Migration } from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as attempts from './migrations/002-attempts';
import * as bank from './migrations/003-bank';
import * as uploads from './migrations/004-uploads';
import * as sheets from './migrations/005-sheets';
import * as cards from './migrations/006-cards';
import * as lessons from './migrations/007-lessons';
import * as slides from './migrations/008-slides';
import * as video from './migrations/009-video';
import * as sessions from './migrations/010-sessions';
import * as slots from './migrations/011-slots';
import * as notifications from './migrations/012-notifications';
import { currentSchema } from './open';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-attempts': attempts,
  '003-bank': bank,
  '004-uploads': uploads,
  '005-sheets': sheets,
  '006-cards': cards,
  '007-lessons': lessons,
  '008-slides': slides,
  '009-video': video,
  '010-sessions': sessions,
  '011-slots': slots,
  '012-notifications': notifications,
};

export async function migrate(db: Database): Promise<void> {
  const migrationTableSchema = await currentSchema(db);
  const migrator = new Migrator({ db, migrationTableSchema, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
