import type { Adapters, LocalFile } from '@/lib/adapters/types';
import { TextInput } from 'react-native';

import { DatePicker } from './DatePicker';
import { readDeviceState, updateDeviceState } from './deviceState';
import { files } from './files';
import { notifications } from './notifications';

/** A browser download takes the place of the share sheet and of a viewer. */
async function saveInBrowser({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const browserAdapters: Adapters = {
  apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`,
  tokenStore: {
    readToken: async () => readDeviceState().token,
    writeToken: (token) => updateDeviceState({ token }),
    clearToken: () => updateDeviceState({ token: null }),
  },
  files,
  sharing: { shareFile: saveInBrowser, viewFile: saveInBrowser },
  notifications,
  localAuthentication: {
    isAvailable: async () => true,
    authenticate: async () => readDeviceState().isAuthenticationSuccessful,
  },
  // A browser has no app switcher.
  appSwitcher: { setContentHidden: async () => {} },
  calendar: {
    async openEventDialog(event) {
      await updateDeviceState({ calendarEvents: [...readDeviceState().calendarEvents, event] });
      return 'possiblySaved';
    },
  },
  openSystemSettings: () =>
    updateDeviceState({ systemSettingsOpenCount: readDeviceState().systemSettingsOpenCount + 1 }),
  DatePicker,
  SheetTextInput: TextInput,
};
