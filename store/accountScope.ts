import { createApi, type Api } from '@/api/client';
import type { Account } from '@/api/generated';
import { createEventSocket, type EventSocket } from '@/api/socket';

import { getAccountDirectory } from './accountData';
import type { Environment } from './environment';

export interface Credentials {
  account: Account;
  token: string;
}

type Cleanup = () => void;

/**
 * One session of one account. The account's stores are created for a scope and discarded with it.
 * Its requests carry that session's token only, so a late response or a pending upload can never
 * reach the next account on the phone.
 */
export interface AccountScope extends Environment {
  /** Like `token`, null in the inactive scope that exists while nobody is signed in. */
  role: Account['role'] | null;
  token: string | null;
  api: Api;
  socket: EventSocket;
  /** Prefix of the account's storage keys and persisted file paths. Sign-out deletes both. */
  directory: string;
  /** True from `start` until `stop`. */
  isActive(): boolean;
  /** Registers a task that must finish before the account's screens appear. */
  onLoad(task: () => Promise<void> | void): void;
  /** Registers an effect that runs after loading. The cleanups that it returns run on `stop`. */
  onStart(effect: () => Cleanup[]): void;
  load(): Promise<void>;
  start(): void;
  stop(): void;
}

/** Keeps `socket` open while the phone is online and the app is in the foreground. */
function manageSocket(socket: EventSocket, { connection }: Environment): Cleanup[] {
  function updateSocket(): void {
    const { isOnline, isForeground } = connection.getState();
    if (isOnline && isForeground) socket.open();
    else socket.close();
  }

  updateSocket();
  const unsubscribe = connection.subscribe(({ isOnline, isForeground }, previous) => {
    if (isOnline !== previous.isOnline || isForeground !== previous.isForeground) updateSocket();
  });
  return [unsubscribe, socket.close];
}

export function createAccountScope(
  environment: Environment,
  credentials: Credentials | null,
  onUnauthorized: () => void,
): AccountScope {
  const { adapters, transport, settings, connection } = environment;
  const abortController = new AbortController();
  const loadTasks: (() => Promise<void> | void)[] = [];
  const effects: (() => Cleanup[])[] = [];
  let cleanups: Cleanup[] = [];
  let isActive = false;

  const sessionOptions = {
    baseUrl: adapters.apiUrl,
    token: credentials?.token ?? null,
    onUnauthorized: () => isActive && onUnauthorized(),
  };
  const socket = createEventSocket({
    ...sessionOptions,
    WebSocket: transport.WebSocket,
    onStateChange: (socketState) => connection.setState({ socketState }),
  });
  const api = createApi({
    ...sessionOptions,
    files: adapters.files,
    httpAdapter: transport.httpAdapter,
    signal: abortController.signal,
    getLanguage: () => settings.getState().language,
  });

  return {
    ...environment,
    role: credentials?.account.role ?? null,
    token: sessionOptions.token,
    api,
    socket,
    directory: getAccountDirectory(credentials?.account.id ?? 'none'),
    isActive: () => isActive,
    onLoad: (task) => loadTasks.push(task),
    onStart: (effect) => effects.push(effect),
    async load() {
      await Promise.all(loadTasks.map((task) => task()));
    },
    start() {
      isActive = true;
      cleanups = [...effects.flatMap((effect) => effect()), ...manageSocket(socket, environment)];
    },
    stop() {
      isActive = false;
      cleanups.splice(0).forEach((cleanup) => cleanup());
      abortController.abort();
    },
  };
}
