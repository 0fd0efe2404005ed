import type { Adapters } from '@/lib/adapters/types';

import { createConnectionStore, watchConnection } from './connection';
import type { Transport } from './environment';
import { createLegalStore } from './legal';
import { createSessionStore } from './session';
import { createSettingsStore } from './settings';
import { createTodayStore, watchToday } from './today';

export function createStores(adapters: Adapters, transport: Transport = {}) {
  const settings = createSettingsStore();
  const connection = createConnectionStore();
  const today = createTodayStore();
  const session = createSessionStore({ adapters, transport, settings, connection, today });
  let cleanups: (() => void)[] = [];

  return {
    settings,
    connection,
    today,
    session,
    legal: createLegalStore(),

    /** Begins to follow the device, and restores the settings and the session. */
    async start(): Promise<void> {
      cleanups = [watchConnection(connection), watchToday(today)];
      void adapters.files.deleteAllDownloads();
      await settings.persist.rehydrate();
      await session.getState().restoreSession();
    },

    stop(): void {
      cleanups.splice(0).forEach((cleanup) => cleanup());
      session.getState().accountStores.scope.stop();
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
