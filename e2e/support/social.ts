import {expect} from '@playwright/test';
import type {TestPlayer} from '../../server/test/support/factories.ts';
import type {TestServer} from '../../server/test/support/testServer.ts';
import type {Phone} from './phone.ts';

export * from '../../server/test/support/social.ts';

export const LONG_NAME = 'Marie-Antoinette van der Hoeve';

export async function openBuzzTab(phone: Phone, segment?: 'Friends' | 'Groups') {
  await phone.press(/^Buzz/, 'tab');
  if (segment) {
    await phone.press(segment, 'tab');
  }
}

export async function waitForSocket(server: TestServer, player: TestPlayer) {
  await expect.poll(() => server.context.sockets.hasUser(player.id)).toBe(true);
}
