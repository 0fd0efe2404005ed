import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcher } from './appSwitcher';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

const [hideContent, showContent] =
  Platform.OS === 'ios'
    ? [
        screenCapture.enableAppSwitcherProtectionAsync,
        screenCapture.disableAppSwitcherProtectionAsync,
      ]
    : [screenCapture.preventScreenCaptureAsync, screenCapture.allowScreenCaptureAsync];

test.each([
  [true, hideContent],
  [false, showContent],
])("setContentHidden(%p) calls the platform's function", async (isHidden, expectedFunction) => {
  await appSwitcher.setContentHidden(isHidden);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
