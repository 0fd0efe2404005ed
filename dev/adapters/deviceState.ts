import type { AllDayEvent, PermissionState, Reminder } from '@/lib/adapters/types';

/** What a phone's system would hold. It is kept in localStorage, where tests can read and set it. */
export interface DeviceState {
  token: string | null;
  notificationPermission: PermissionState;
  /** The answer that the simulated permission prompt gives. */
  notificationPromptResult: PermissionState;
  reminders: (Omit<Reminder, 'triggerAt'> & { triggerAt: string })[];
  isAuthenticationSuccessful: boolean;
  calendarEvents: AllDayEvent[];
  systemSettingsOpenCount: number;
}

export const DEVICE_STATE_KEY = 'dreiwochen-preview-device';

/** The localStorage key of the system's text size, such as `2` for 200 %. It is read at the start. */
export const FONT_SCALE_KEY = 'preview-font-scale';

/** Dispatch a `CustomEvent` of this name on `window`, with a reminder's `href` as its detail. */
export const NOTIFICATION_TAP_EVENT = 'preview-notification-tap';

export const INITIAL_DEVICE_STATE: DeviceState = {
  token: null,
  notificationPermission: 'undetermined',
  notificationPromptResult: 'granted',
  reminders: [],
  isAuthenticationSuccessful: true,
  calendarEvents: [],
  systemSettingsOpenCount: 0,
};

export function readDeviceState(): DeviceState {
  return { ...INITIAL_DEVICE_STATE, ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') };
}

export async function updateDeviceState(changes: Partial<DeviceState>): Promise<void> {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...readDeviceState(), ...changes }));
}
