import type { LocalNotifications } from '@/lib/adapters/types';

import { NOTIFICATION_TAP_EVENT, readDeviceState, updateDeviceState } from './deviceState';

export const notifications: LocalNotifications = {
  getPermission: async () => readDeviceState().notificationPermission,

  async requestPermission() {
    const { notificationPermission, notificationPromptResult } = readDeviceState();
    if (notificationPermission !== 'undetermined') return notificationPermission;
    await updateDeviceState({ notificationPermission: notificationPromptResult });
    return notificationPromptResult;
  },

  replaceReminders: (reminders) =>
    updateDeviceState({
      reminders: reminders
        .filter(({ triggerAt }) => triggerAt.getTime() > Date.now())
        .map((reminder) => ({ ...reminder, triggerAt: reminder.triggerAt.toISOString() })),
    }),

  clearReminders: () => updateDeviceState({ reminders: [] }),

  subscribeToTaps(listener) {
    const handleEvent = (event: Event) => listener((event as CustomEvent<string>).detail);
    window.addEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
  },
};
