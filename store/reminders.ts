import type { StoreApi } from 'zustand';

import type { PermissionState } from '@/lib/adapters/types';
import { listCaseDeadlines, planReminders } from '@/lib/reminders';
import { trackSystemActivity } from '@/lib/systemActivity';
import { i18n } from '@/locales';

import type { AccountScope } from './accountScope';
import type { CaseState } from './cases';
import { listDraftDeadlines } from './drafts/selectors';
import type { DraftState } from './drafts/store';
import { createPersistedStore } from './persistence';

export interface ReminderState {
  /** The user's choice. Reminders also need `permission`. */
  isEnabled: boolean;
  isPromptAnswered: boolean;
  /** Null until the system has been asked for it. */
  permission: PermissionState | null;
  /** Whether the system refused the last schedule. The next return to the foreground retries it. */
  hasSchedulingFailed: boolean;
  /** Shows the system's permission dialog if it is still needed. */
  enableReminders(): Promise<void>;
  disableReminders(): void;
  dismissPrompt(): void;
}

export function selectAreRemindersOn({ isEnabled, permission }: ReminderState): boolean {
  return isEnabled && permission === 'granted';
}

export function createReminderStore(
  scope: AccountScope,
  cases: StoreApi<CaseState>,
  drafts: StoreApi<DraftState>,
) {
  const { notifications } = scope.adapters;
  let scheduledInputKey: string | null = null;

  const store = createPersistedStore<ReminderState>(
    scope,
    { name: 'reminders', version: 1, persistedKeys: ['isEnabled', 'isPromptAnswered'] },
    (set) => ({
      isEnabled: true,
      isPromptAnswered: false,
      permission: null,
      hasSchedulingFailed: false,
      async enableReminders() {
        const permission = await trackSystemActivity(notifications.requestPermission());
        await set({ permission, isEnabled: true, isPromptAnswered: true });
      },
      disableReminders: () => void set({ isEnabled: false, isPromptAnswered: true }),
      dismissPrompt: () => void set({ isPromptAnswered: true }),
    }),
  );

  async function updateSchedule(): Promise<void> {
    if (store.getState().permission === null || !scope.isActive()) return;
    const { language } = scope.settings.getState();
    const deadlines =
      scope.role === 'employee' && selectAreRemindersOn(store.getState())
        ? listCaseDeadlines(
            Object.values(cases.getState().casesById),
            listDraftDeadlines(drafts.getState().draftsById),
          )
        : [];

    // Most changes of the watched stores, such as a keystroke in a draft, change none of these.
    const inputKey = JSON.stringify([deadlines, language, scope.today.getState().today]);
    if (inputKey === scheduledInputKey) return;
    scheduledInputKey = inputKey;

    const reminders = planReminders(deadlines, language, new Date());
    const channelName = i18n.t('reminders.title', { lng: language });
    const hasSchedulingFailed = await notifications.replaceReminders(reminders, channelName).then(
      () => false,
      () => true,
    );
    if (hasSchedulingFailed !== store.getState().hasSchedulingFailed) {
      store.setState({ hasSchedulingFailed });
    }
  }

  /** The permission, the time of day and the time zone can all change while the app is in the background. */
  async function refreshSchedule(): Promise<void> {
    scheduledInputKey = null;
    store.setState({ permission: await notifications.getPermission() });
  }

  scope.onStart(() => {
    void refreshSchedule();
    return [
      ...[store, cases, drafts, scope.settings, scope.today].map((source) =>
        source.subscribe(() => void updateSchedule()),
      ),
      scope.connection.subscribe(({ isForeground }, previous) => {
        if (isForeground && !previous.isForeground) void refreshSchedule();
      }),
    ];
  });
  return store;
}
