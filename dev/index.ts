import '@expo/metro-runtime';
import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { browserAdapters } from './adapters';
import { installFontScaleEmulation } from './fontScale';

installFontScaleEmulation();
registerRootComponent(() => createElement(AppRoot, { adapters: browserAdapters }));
