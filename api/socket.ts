import './messageEventPolyfill';

import ReconnectingWebSocket from 'partysocket/ws';

import type { ClientFrame, ServerFrame } from './generated';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** `ready` means that the server has accepted the token and delivers events. */
export type SocketState = 'closed' | 'connecting' | 'ready';

type EventName = ServerFrame['event'];
type FrameOf<Name extends EventName> = ServerFrame & { event: Name };

interface EventSocketOptions {
  baseUrl: string;
  token: string | null;
  onStateChange(state: SocketState): void;
  onUnauthorized(): void;
  WebSocket?: unknown;
}

/** Each subscribe function returns the function that unsubscribes. */
export interface EventSocket {
  /** Connects, and reconnects with backoff until `close`. */
  open(): void;
  close(): void;
  /** Replaces an open connection that has stopped responding. */
  reconnect(): void;
  subscribe<Name extends EventName>(
    event: Name,
    listener: (frame: FrameOf<Name>) => void,
  ): () => void;
  /** Calls `listener` whenever events may have been missed: after each connect and on `resync`. */
  subscribeToResync(listener: () => void): () => void;
  /** Returns false, and queues nothing, unless the socket is ready. */
  send(frame: ClientFrame): boolean;
}

export function createEventSocket(options: EventSocketOptions): EventSocket {
  const listeners = new Set<(frame: ServerFrame) => void>();
  let socket: ReconnectingWebSocket | null = null;
  let state: SocketState = 'closed';

  function setState(nextState: SocketState): void {
    if (nextState === state) return;
    state = nextState;
    options.onStateChange(state);
  }

  function handleMessage({ data }: MessageEvent<string>): void {
    const frame: ServerFrame = JSON.parse(data);
    if (frame.event === 'ready') setState('ready');
    listeners.forEach((listener) => listener(frame));
  }

  function handleClose({ code }: { code: number }): void {
    if (code !== UNAUTHORIZED_CLOSE_CODE) return setState('connecting');
    close();
    options.onUnauthorized();
  }

  function open(): void {
    if (socket) return;
    setState('connecting');
    socket = new ReconnectingWebSocket(`${options.baseUrl.replace(/^http/, 'ws')}/events`, [], {
      WebSocket: options.WebSocket,
      // The jitter spreads the reconnects after a server restart.
      minReconnectionDelay: 500 + Math.random() * 1000,
      connectionTimeout: 10_000,
      maxEnqueuedMessages: 0,
      shouldReconnectOnClose: ({ code }) => code !== UNAUTHORIZED_CLOSE_CODE,
    });
    // The token is sent as a frame, because servers log the query string.
    socket.onopen = () => socket?.send(JSON.stringify({ token: options.token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function close(): void {
    if (!socket) return;
    socket.onclose = null;
    socket.close();
    socket = null;
    setState('closed');
  }

  function addListener(listener: (frame: ServerFrame) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    open,
    close,
    reconnect: () => socket?.reconnect(),
    subscribe: (event, listener) =>
      addListener((frame) => {
        if (frame.event === event) listener(frame as FrameOf<typeof event>);
      }),
    subscribeToResync: (listener) =>
      addListener(({ event }) => {
        if (event === 'ready' || event === 'resync') listener();
      }),
    send: (frame) => state === 'ready' && socket !== null && socket.send(JSON.stringify(frame)),
  };
}
