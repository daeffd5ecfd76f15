import { rows } from './rows';
import type { SecretStore } from './types';

// A browser has no keychain. The key sits under the account's prefix, so other tabs hear when it changes.
const KEY = 'account/secret';

export const secret: SecretStore = {
  read: async () => (await rows.read([KEY]))[0] ?? null,
  write: (value) => rows.write([[KEY, value]]),
  clear: () => rows.remove([KEY]),
};
