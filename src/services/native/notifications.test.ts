import notifee, {EventType} from 'react-native-notify-kit';
import {createNotifications} from './notifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const url = 'carreau://buzzes/1';
const notification = {id: '1', data: {url}};

function emitEvent(handlerName: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  return jest.mocked(notifee[handlerName]).mock.lastCall?.[0]({type, detail: {notification}});
}

function createSubscribedNotifications() {
  const notifications = createNotifications();
  const listener = jest.fn();
  notifications.subscribe(listener);
  return {notifications, listener};
}

beforeEach(() => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({notification, pressAction: {id: 'default'}});
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a tap reported to %s opens the URL',
  async handlerName => {
    const {listener} = createSubscribedNotifications();
    await emitEvent(handlerName);
    expect(listener.mock.calls).toEqual([[url]]);
  },
);

test('delivery without a tap opens nothing', async () => {
  const {listener} = createSubscribedNotifications();
  await emitEvent('onForegroundEvent', EventType.DELIVERED);
  expect(listener).not.toHaveBeenCalled();
});

test('a tap before the app subscribes is the initial URL', async () => {
  const notifications = createNotifications();
  await emitEvent('onBackgroundEvent');
  expect(await notifications.getInitialUrl()).toBe(url);
});

test('a tap that was the initial URL is not reported again as an event', async () => {
  const {notifications, listener} = createSubscribedNotifications();
  await notifications.getInitialUrl();
  await emitEvent('onBackgroundEvent');
  expect(listener).not.toHaveBeenCalled();
});

test('a notification that is shown again can be opened again', async () => {
  const {notifications, listener} = createSubscribedNotifications();
  await emitEvent('onForegroundEvent');
  await notifications.show({id: notification.id, title: 'Buzz', body: 'A game?', url});
  await emitEvent('onForegroundEvent');
  expect(listener).toHaveBeenCalledTimes(2);
});
