import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type ApiError, toApiError } from '@/api/errors';
import { getLegalDocuments, type LegalDocuments } from '@/api/generated';
import type { Client } from '@/api/generated/client';

/** Terms, privacy notice and imprint. They are public, so they outlast sign-out. */
export interface LegalState {
  documents: LegalDocuments | null;
  error: ApiError | null;
  /** Shows the stored texts, then refreshes them. Never rejects. */
  loadDocuments(client: Client): Promise<void>;
}

export function createLegalStore() {
  const store = createStore<LegalState>()(
    persist(
      (set): LegalState => ({
        documents: null,
        error: null,
        async loadDocuments(client) {
          if (!store.persist.hasHydrated()) await store.persist.rehydrate();
          set({ error: null });
          try {
            set({ documents: (await getLegalDocuments({ client })).data });
          } catch (error) {
            set({ error: toApiError(error) });
          }
        },
      }),
      {
        name: 'legal',
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ documents }) => ({ documents }),
        skipHydration: true,
      },
    ),
  );
  return store;
}
