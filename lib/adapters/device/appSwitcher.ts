import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcher } from '../types';

const FULL_BLUR = 1;

export const appSwitcher: AppSwitcher = {
  setContentHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // Android hides the preview only together with screenshots.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
