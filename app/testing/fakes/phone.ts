import { storage } from './asyncStorage';
import { files, folders } from './fileSystem';

type NetListener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void;

/** What the fake native modules share with a test. */
export const phone = {
  keychain: new Map<string, string>(),
  /** The address that the build was made for. */
  builtInServer: null as string | null,
  languageCode: 'en',
  online: true,
  netListeners: new Set<NetListener>(),
  voices: async (): Promise<{ identifier: string; language: string }[]> => [],

  setOnline(online: boolean) {
    phone.online = online;
    for (const listener of phone.netListeners) listener({ isConnected: online, isInternetReachable: online });
  },

  /** A phone on which the app has never been installed. */
  reset() {
    storage.reset();
    files.clear();
    folders.clear();
    phone.keychain.clear();
    Object.assign(phone, { builtInServer: null, languageCode: 'en', online: true, voices: async () => [] });
  },
};
