import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MessageSendFrame, ServerFrame } from '@/api/generated';

import { apiUrl } from '../../support/settings';
import type { TestUser } from '../../support/signIn';

/** Sends a chat message as `sender`, over a socket of its own in the page's browser. */
export async function sendMessage(
  page: Page,
  sender: TestUser,
  message: Omit<MessageSendFrame, 'event' | 'id'>,
): Promise<void> {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const frame: MessageSendFrame = { event: 'message:send', id: randomUUID(), ...message };
  await page.evaluate(
    ({ url, token, frame }) =>
      new Promise<void>((resolve, reject) => {
        const socket = new WebSocket(url);
        socket.onopen = () => socket.send(JSON.stringify({ token }));
        socket.onclose = () => resolve();
        socket.onmessage = ({ data }) => {
          const { event }: ServerFrame = JSON.parse(data);
          if (event === 'ready') socket.send(JSON.stringify(frame));
          if (event === 'message:ack') socket.close();
          if (event === 'message:rejected') reject(new Error(data));
        };
      }),
    { url, token: sender.token, frame },
  );
}
