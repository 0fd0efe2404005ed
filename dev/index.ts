import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';

import { browserAdapters } from './adapters';

registerRootComponent(() => createElement(AppRoot, { adapters: browserAdapters }));
