import { TextInput } from 'react-native';

import type { Adapters, EventDialogResult, PermissionState, Reminder } from '@/lib/adapters/types';

/** Returns adapters whose functions are Jest mocks, and the `device` state that they act on. */
export function createMemoryAdapters() {
  const device = {
    token: null as string | null,
    /** The source URI of each persisted file, by path. */
    files: new Map<string, string>(),
    notificationPermission: 'undetermined' as PermissionState,
    reminders: [] as Reminder[],
    tapListeners: new Set<(href: string) => void>(),
  };

  const adapters: Adapters = {
    apiUrl: 'https://api.test',
    tokenStore: {
      readToken: jest.fn(async () => device.token),
      writeToken: jest.fn(async (token) => void (device.token = token)),
      clearToken: jest.fn(async () => void (device.token = null)),
    },
    files: {
      persistFile: jest.fn(async (sourceUri, path) => void device.files.set(path, sourceUri)),
      resolveFileUri: jest.fn(async (path) => {
        if (!device.files.has(path)) throw new Error(`No persisted file at path ${path}`);
        return `file:///documents/${path}`;
      }),
      deleteFile: jest.fn(async (path) => void device.files.delete(path)),
      deleteDirectory: jest.fn(async (directory) => {
        for (const path of [...device.files.keys()]) {
          if (path.startsWith(`${directory}/`)) device.files.delete(path);
        }
      }),
      createFilePart: jest.fn(async ({ uri, mimeType }) => new Blob([uri], { type: mimeType })),
      downloadFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      saveDownload: jest.fn(async (fileName) => `file:///cache/${fileName}`),
      deleteDownload: jest.fn(async () => {}),
      deleteAllDownloads: jest.fn(async () => {}),
      clearCaches: jest.fn(async () => {}),
    },
    sharing: { shareFile: jest.fn(async () => {}), viewFile: jest.fn(async () => {}) },
    notifications: {
      getPermission: jest.fn(async () => device.notificationPermission),
      requestPermission: jest.fn(async () => {
        if (device.notificationPermission !== 'denied') device.notificationPermission = 'granted';
        return device.notificationPermission;
      }),
      replaceReminders: jest.fn(async (reminders) => void (device.reminders = reminders)),
      clearReminders: jest.fn(async () => void (device.reminders = [])),
      subscribeToTaps(listener) {
        device.tapListeners.add(listener);
        return () => device.tapListeners.delete(listener);
      },
    },
    localAuthentication: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
    },
    appSwitcher: { setContentHidden: jest.fn(async () => {}) },
    calendar: { openEventDialog: jest.fn(async (): Promise<EventDialogResult> => 'possiblySaved') },
    openSystemSettings: jest.fn(async () => {}),
    DatePicker: () => null,
    SheetTextInput: TextInput,
  };

  return { adapters, device };
}
