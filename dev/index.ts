import '@expo/metro-runtime';
import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { browserAdapters } from './adapters';

registerRootComponent(() => createElement(AppRoot, { adapters: browserAdapters }));
