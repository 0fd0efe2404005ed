import * as Notifications from 'expo-notifications';

import { MAX_REMINDER_COUNT } from '../../reminders';
import type { LocalNotifications, PermissionState, Reminder } from '../types';

const CHANNEL_ID = 'deadlines';

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermissionState(status: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminders(reminders: Reminder[], channelName: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.cancelAllScheduledNotificationsAsync();

  const upcomingReminders = reminders
    .filter(({ triggerAt }) => triggerAt.getTime() > Date.now())
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);

  for (const { id, triggerAt, title, body, href } of upcomingReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { href } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

let lastUpdate: Promise<void> = Promise.resolve();

/** Runs updates in order; interleaved ones would leave cancelled reminders scheduled. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

export const notifications: LocalNotifications = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPermissionState(await Notifications.requestPermissionsAsync()),

  replaceReminders: (reminders, channelName) =>
    enqueueUpdate(() => scheduleReminders(reminders, channelName)),

  clearReminders: () =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(href);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
