import type { Page } from '@playwright/test';

import {
  DEVICE_STATE_KEY,
  INITIAL_DEVICE_STATE,
  NOTIFICATION_TAP_EVENT,
  type DeviceState,
} from '@/dev/adapters/deviceState';

/** Returns what the preview's stand-ins have recorded, such as reminders and calendar events. */
export async function getDeviceState(page: Page): Promise<DeviceState> {
  const json = await page.evaluate((key) => localStorage.getItem(key), DEVICE_STATE_KEY);
  return { ...INITIAL_DEVICE_STATE, ...JSON.parse(json ?? '{}') };
}

export async function setDeviceState(page: Page, changes: Partial<DeviceState>): Promise<void> {
  const json = JSON.stringify({ ...(await getDeviceState(page)), ...changes });
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: DEVICE_STATE_KEY,
    value: json,
  });
}

export async function tapNotification(page: Page, href: string): Promise<void> {
  await page.evaluate(({ name, detail }) => dispatchEvent(new CustomEvent(name, { detail })), {
    name: NOTIFICATION_TAP_EVENT,
    detail: href,
  });
}
