import type { AxiosAdapter } from 'axios';
import type { StoreApi } from 'zustand';

import type { Adapters } from '@/lib/adapters/types';

import type { ConnectionState } from './connection';
import type { SettingsState } from './settings';
import type { TodayState } from './today';

/** Replaces the platform's network stack. */
export interface Transport {
  httpAdapter?: AxiosAdapter;
  WebSocket?: unknown;
}

/** What exists independently of any account. */
export interface Environment {
  adapters: Adapters;
  transport: Transport;
  settings: StoreApi<SettingsState>;
  connection: StoreApi<ConnectionState>;
  today: StoreApi<TodayState>;
}
