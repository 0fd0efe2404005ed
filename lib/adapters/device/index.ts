import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';

import type { Adapters } from '../types';
import { resolveApiUrl } from './apiUrl';
import { appSwitcher } from './appSwitcher';
import { calendar } from './calendar';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { localAuthentication } from './localAuthentication';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

export const deviceAdapters: Adapters = {
  apiUrl: resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    developmentPort: process.env.EXPO_PUBLIC_API_PORT,
    metroHostUri: Constants.expoConfig?.hostUri,
    isDevelopment: __DEV__,
  }),
  tokenStore,
  files,
  sharing,
  notifications,
  localAuthentication,
  appSwitcher,
  calendar,
  openSystemSettings: openSettings,
  DatePicker,
  // Its ref is a React Native TextInput, although it is declared with gesture-handler's type.
  SheetTextInput: BottomSheetTextInput as Adapters['SheetTextInput'],
};
