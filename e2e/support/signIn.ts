import type {TestServer} from '../../server/test/support/testServer.ts';
import type {Phone} from './phone.ts';

export async function requestCode(
  phone: Phone,
  server: TestServer,
  email: string,
): Promise<string> {
  await phone.fill('E-mail address', email);
  await phone.press('Send me a code');
  await phone.expectText('Check your e-mail');
  return server.smtp.mails.at(-1).subject.slice(0, 6);
}

export async function signUp(
  phone: Phone,
  server: TestServer,
  email: string,
  displayName: string,
): Promise<void> {
  await phone.fill('Six-digit code', await requestCode(phone, server, email));
  await phone.fill('Display name', displayName);
  await phone.press('Find a court');
}
