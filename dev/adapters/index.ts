import type { Adapters } from '@/lib/adapters/types';
import { TextInput } from 'react-native';

import { DatePicker } from './DatePicker';
import { readDeviceState, updateDeviceState } from './deviceState';
import { files } from './files';
import { notifications } from './notifications';

export const browserAdapters: Adapters = {
  apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`,
  tokenStore: {
    readToken: async () => readDeviceState().token,
    writeToken: (token) => updateDeviceState({ token }),
    clearToken: () => updateDeviceState({ token: null }),
  },
  files,
  sharing: {
    // A browser download takes the place of the share sheet.
    async shareFile({ uri, name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
  },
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
      return true;
    },
  },
  openSystemSettings: () =>
    updateDeviceState({ systemSettingsOpenCount: readDeviceState().systemSettingsOpenCount + 1 }),
  DatePicker,
  SheetTextInput: TextInput,
};
