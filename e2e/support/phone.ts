import {type Browser, expect, type Page} from '@playwright/test';
import type {DeviceAction, DeviceSettings} from '../../dev/device.ts';
import type {TestPlayer} from '../../server/test/support/factories.ts';

export const DEFAULT_VIEWPORT = {width: 390, height: 844};

export interface PhoneOptions {
  /** Opens the app signed in as this player. */
  player?: TestPlayer;
  settings?: Partial<DeviceSettings>;
  timezoneId?: string;
  /** Entries for the phone's storage, by key. */
  storage?: Record<string, string>;
}

/** One phone: a browser context with the app and its simulated device. */
export class Phone {
  /** Uncaught errors and console errors and warnings; a test fails unless it ends with none. */
  readonly problems: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.problems.push(error.stack ?? error.message));
    page.on('console', message => {
      // The browser itself logs every refused request and failed socket.
      const isNetworkLog = /^(Failed to load resource|WebSocket (connection|is already))/.test(
        message.text(),
      );
      if (['error', 'warning'].includes(message.type()) && !isNetworkLog) {
        this.problems.push(message.text());
      }
    });
  }

  /** Finds a visible control by its role and its whole accessible name, or a pattern. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, {name, exact: true}).filter({visible: true});
  }

  /** Presses the control; of several, the last one, since a sheet or pushed screen follows what it covers. */
  press(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) {
    return this.getControl(name, role).last().click();
  }

  fill(label: string, text: string) {
    return this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input, textarea'))
      .filter({visible: true})
      .fill(text);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true});
  }

  expectText(text: string | RegExp, options?: {timeout: number}) {
    return expect(this.getText(text).first()).toBeVisible(options);
  }

  updateSettings(changes: Partial<DeviceSettings>) {
    return this.page.evaluate(values => window.device.update(values), changes);
  }

  /** Holds a QR code in front of the camera for several frames. */
  async scanCode(value: string) {
    await this.page.getByTestId('active-camera').waitFor();
    await this.page.evaluate(
      code => [1, 2, 3].forEach(() => window.device.emit('scan', code)),
      value,
    );
  }

  openLink(url: string) {
    return this.page.evaluate(link => window.device.emit('url', link), url);
  }

  listActions(type: DeviceAction['type']) {
    return this.page.evaluate(
      actionType =>
        window.device.actions
          .filter(action => action.type === actionType)
          .map(action => action.value),
      type,
    );
  }

  /** Kills and starts the app. Storage and settings stay. */
  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  waitUntilStarted() {
    return this.page.getByRole('button').first().waitFor();
  }
}

export async function launchPhone(
  browser: Browser,
  previewUrl: string,
  {player, settings, timezoneId = 'Europe/Amsterdam', storage}: PhoneOptions,
  deviceScaleFactor: number,
) {
  const entries: Record<string, string> = {
    'preview:device': JSON.stringify({languageTag: 'en-GB', ...settings}),
    ...storage,
  };
  if (player) {
    const {api, token, ...user} = player;
    entries['preview:keychain'] = token;
    entries['device:user'] = JSON.stringify({version: 1, data: user});
  }
  const context = await browser.newContext({
    viewport: DEFAULT_VIEWPORT,
    deviceScaleFactor,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    timezoneId,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: Object.entries(entries).map(([name, value]) => ({name, value})),
        },
      ],
    },
  });
  const phone = new Phone(await context.newPage());
  await phone.page.goto(`${previewUrl}/phone.html`);
  await phone.waitUntilStarted();
  return phone;
}
