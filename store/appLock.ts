import type { StoreApi } from 'zustand';

import { isSystemActivityOpen, trackSystemActivity } from '@/lib/systemActivity';

import type { AccountScope } from './accountScope';
import { createPersistedStore } from './persistence';

const BACKGROUND_TIMEOUT_MS = 60_000;
// Finding a file or writing an e-mail takes longer, but a phone that is left there still locks.
const SYSTEM_ACTIVITY_TIMEOUT_MS = 600_000;

export interface AppLockState {
  isEnabled: boolean;
  isUnlocked: boolean;
  /** Asks for the phone's authentication first. `unavailable` means that the phone has none. */
  setEnabled(isEnabled: boolean, prompt: string): Promise<'changed' | 'refused' | 'unavailable'>;
  /** Turns the lock off if the phone's passcode was removed, since nothing could open it then. */
  unlock(prompt: string): Promise<void>;
}

export function selectIsLocked({ isEnabled, isUnlocked }: AppLockState): boolean {
  return isEnabled && !isUnlocked;
}

export function createAppLockStore(scope: AccountScope): StoreApi<AppLockState> {
  const { localAuthentication, appSwitcher } = scope.adapters;
  let absence: { startTime: number; timeoutMs: number } | null = null;

  async function authenticate(prompt: string): Promise<boolean> {
    const isAuthenticated = await trackSystemActivity(localAuthentication.authenticate(prompt));
    // Android's passcode screen puts the app in the background, and may answer before it is back.
    if (isAuthenticated) absence = null;
    return isAuthenticated;
  }

  const store = createPersistedStore<AppLockState>(
    scope,
    { name: 'appLock', version: 1, persistedKeys: ['isEnabled'] },
    (set) => ({
      isEnabled: false,
      isUnlocked: false,

      async setEnabled(isEnabled, prompt) {
        if (await localAuthentication.isAvailable()) {
          if (!(await authenticate(prompt))) return 'refused';
        } else if (isEnabled) {
          return 'unavailable';
        }
        await set({ isEnabled, isUnlocked: true });
        return 'changed';
      },

      async unlock(prompt) {
        if (!(await localAuthentication.isAvailable())) await set({ isEnabled: false });
        else if (await authenticate(prompt)) await set({ isUnlocked: true });
      },
    }),
  );

  function handleForegroundChange(isForeground: boolean): void {
    if (!isForeground) {
      const timeoutMs = isSystemActivityOpen() ? SYSTEM_ACTIVITY_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS;
      absence = { startTime: Date.now(), timeoutMs };
    } else if (absence) {
      const elapsedMs = Date.now() - absence.startTime;
      // A negative time means that the clock was set back.
      if (elapsedMs < 0 || elapsedMs >= absence.timeoutMs) store.setState({ isUnlocked: false });
    }
  }

  scope.onStart(() => {
    if (store.getState().isEnabled) void appSwitcher.setContentHidden(true);
    return [
      store.subscribe(({ isEnabled }, previous) => {
        if (isEnabled !== previous.isEnabled) void appSwitcher.setContentHidden(isEnabled);
      }),
      scope.connection.subscribe(({ isForeground }, previous) => {
        if (isForeground !== previous.isForeground) handleForegroundChange(isForeground);
      }),
      () => void appSwitcher.setContentHidden(false),
    ];
  });
  return store;
}
