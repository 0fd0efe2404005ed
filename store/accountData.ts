import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStore } from '@/lib/adapters/types';

const DELETION_KEY_SUFFIX = '/scheduledDeletion';

interface ScheduledDeletion {
  version: 1;
  /** Milliseconds since the epoch. */
  dueTime: number;
}

/** Returns the prefix of an account's storage keys and persisted file paths. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

/** Returns the prefix of the storage keys that hold only copies of the server's data. */
export function getCacheDirectory(accountDirectory: string): string {
  return `${accountDirectory}/cache`;
}

const getDeletionKey = (accountId: string) => getAccountDirectory(accountId) + DELETION_KEY_SUFFIX;

/** The schedule is stored, so that a deletion which a killed app left unfinished is resumed. */
export function scheduleDataDeletion(accountId: string, delayMs: number): Promise<void> {
  const deletion: ScheduledDeletion = { version: 1, dueTime: Date.now() + delayMs };
  return AsyncStorage.setItem(getDeletionKey(accountId), JSON.stringify(deletion));
}

export function cancelDataDeletion(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getDeletionKey(accountId));
}

/** Deletes the cache of each account with a scheduled deletion, and all its data once that is due. */
export async function runDataDeletions(files: FileStore): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const listKeys = (directory: string) => keys.filter((key) => key.startsWith(`${directory}/`));
  const deletionKeys = keys.filter((key) => key.endsWith(DELETION_KEY_SUFFIX));

  for (const [deletionKey, json] of await AsyncStorage.multiGet(deletionKeys)) {
    if (!json) continue;
    const { dueTime }: ScheduledDeletion = JSON.parse(json);
    const directory = deletionKey.slice(0, -DELETION_KEY_SUFFIX.length);
    const isDue = dueTime <= Date.now();
    if (isDue) await files.deleteDirectory(directory);
    await AsyncStorage.multiRemove(listKeys(isDue ? directory : getCacheDirectory(directory)));
  }
}
