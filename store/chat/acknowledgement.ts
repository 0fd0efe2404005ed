import { ApiError } from '@/api/errors';
import type { ChatMessage, MessageSendFrame } from '@/api/generated';
import type { EventSocket } from '@/api/socket';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/**
 * Sends `frame` and resolves with the stored message. A reconnect before the timeout sends the frame
 * again, which the server recognises by its id. Nothing is sent after the timeout or an abort.
 */
export function sendWithAcknowledgement(
  socket: EventSocket,
  frame: MessageSendFrame,
  signal: AbortSignal,
): Promise<ChatMessage> {
  const cleanups: (() => void)[] = [];

  return new Promise<ChatMessage>((resolve, reject) => {
    const fail = () => reject(new ApiError('network', `Message ${frame.id} was not acknowledged`));
    const timeout = setTimeout(() => {
      fail();
      // After a change of network the connection can be dead without having closed.
      socket.reconnect();
    }, ACKNOWLEDGEMENT_TIMEOUT_MS);
    signal.addEventListener('abort', fail);
    cleanups.push(
      () => clearTimeout(timeout),
      () => signal.removeEventListener('abort', fail),
      socket.subscribeToResync(() => socket.send(frame)),
      socket.subscribe('message:ack', ({ message }) => {
        if (message.id === frame.id) resolve(message);
      }),
      socket.subscribe('message:rejected', ({ id, error }) => {
        if (id === frame.id) reject(new ApiError(error.code, error.message));
      }),
    );
    socket.send(frame);
  }).finally(() => cleanups.forEach((cleanup) => cleanup()));
}
