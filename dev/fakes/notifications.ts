import type {NotificationService} from '../../src/services';
import type {Device} from '../device';

const VISIBLE_MS = 15_000;

/** Draws the system's banner. A tap arrives as a link. */
export function createFakeNotifications(device: Device): NotificationService {
  return {
    getInitialUrl: async () => undefined,
    subscribe: () => () => {},
    async show({title, body, url}) {
      device.recordAction('notification', url);
      const banner = document.createElement('button');
      banner.className = 'notification';
      banner.dataset.testid = 'system-notification';
      banner.append(Object.assign(document.createElement('strong'), {textContent: title}), body);
      banner.onclick = () => {
        banner.remove();
        device.emit('url', url);
      };
      document.body.append(banner);
      setTimeout(() => banner.remove(), VISIBLE_MS);
    },
  };
}
