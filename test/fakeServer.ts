import { AxiosError, type AxiosAdapter, type GenericAbortSignal } from 'axios';

import type { ServerFrame } from '@/api/generated';

export interface FakeRequest {
  /** Method and path, such as `GET /cases`. */
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  /** The parsed JSON body, or the FormData of an upload. */
  body: any;
  signal?: GenericAbortSignal;
}

export class FakeFailure {
  constructor(
    readonly status: number,
    readonly body: unknown = '',
  ) {}
}

type Handler = (request: FakeRequest) => unknown;

/** An HTTP and WebSocket server in memory. A route without a handler fails like an unreachable server. */
export function createFakeServer() {
  const handlers = new Map<string, Handler>();
  const requests: FakeRequest[] = [];
  const sentFrames: any[] = [];
  const sockets = new Set<FakeWebSocket>();

  const httpAdapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url ?? '');
    const request = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      signal: config.signal,
    };
    requests.push(request);

    const handler = handlers.get(request.route);
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const result = await handler(request);
    const response = { status: 200, statusText: '', headers: {}, config, data: result };
    if (!(result instanceof FakeFailure)) return response;
    const failure = { ...response, status: result.status, data: result.body };
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, failure);
  };

  class FakeWebSocket extends EventTarget {
    readyState = 0;

    constructor() {
      super();
      sockets.add(this);
      setTimeout(() => {
        this.readyState = 1;
        this.dispatchEvent(new Event('open'));
      });
    }

    send(data: string) {
      const frame = JSON.parse(data);
      sentFrames.push(frame);
      if ('token' in frame) this.receive({ event: 'ready' });
    }

    receive(frame: ServerFrame) {
      this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(frame) }));
    }

    close(code = 1000) {
      this.readyState = 3;
      sockets.delete(this);
      this.dispatchEvent(Object.assign(new Event('close'), { code }));
    }
  }

  return {
    transport: { httpAdapter, WebSocket: FakeWebSocket },
    requests,
    sentFrames,
    /** `handler` returns the response body or a `FakeFailure`, directly or as a promise. */
    on: (route: string, handler: Handler) => void handlers.set(route, handler),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    emit: (frame: ServerFrame) => sockets.forEach((socket) => socket.receive(frame)),
    closeSockets: (code: number) => [...sockets].forEach((socket) => socket.close(code)),
  };
}
