import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'check_in', title: 'Title', body: 'Body', hour: 20, minute: 15 };

test('shows a notification that is due while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('creates the channel only on Android', async () => {
  await notifications.requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['reminders'], ios: [] }));
});

test('has no permission when it is granted but notifications are disabled', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await notifications.checkPermission()).toBe(false);
});

test('schedules a daily trigger when isoWeekday is null', async () => {
  await notifications.scheduleNotification({ ...NOTIFICATION, isoWeekday: null });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'check_in',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'daily', channelId: 'reminders', hour: 20, minute: 15 },
  });
});

test.each([
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
  ['Sunday', 7, 1],
])('converts %s from isoWeekday %i to weekday %i', async (dayName, isoWeekday, expectedWeekday) => {
  await notifications.scheduleNotification({ ...NOTIFICATION, isoWeekday });

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toMatchObject({ type: 'weekly', weekday: expectedWeekday });
});

describe('subscribeToTaps', () => {
  const response = { notification: { request: { identifier: 'check_in' } } };
  let lastResponse;

  beforeEach(() => {
    lastResponse = response;
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      lastResponse = null;
    });
  });

  function emitResponseEvent() {
    const [eventListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    eventListener(response);
  }

  test('delivers the tap that started the app once, although its event follows', () => {
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);
    emitResponseEvent();

    expect(listener.mock.calls).toEqual([['check_in']]);
  });

  test('does not deliver a handled tap to a later subscriber', () => {
    const laterListener = jest.fn();
    notifications.subscribeToTaps(jest.fn());

    notifications.subscribeToTaps(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  test('delivers a second tap on the same repeating notification', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    lastResponse = response;
    emitResponseEvent();

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
