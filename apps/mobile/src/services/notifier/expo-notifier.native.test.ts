import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifier } from './expo-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FIRE_AT = Date.parse('2027-01-11T18:00Z');
const SUBJECT = { kind: 'spoilage', itemId: 'spinach' };
const PAYLOAD = { title: 'Spinach', body: 'Tap for a recipe idea.', subject: SUBJECT };

function createResponse(identifier, data = { fireAt: FIRE_AT, subject: SUBJECT }) {
  return { notification: { date: FIRE_AT, request: { identifier, content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function subscribeToTaps() {
  const listener = jest.fn();
  createExpoNotifier().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  for (const member of Object.values(Notifications)) member.mockReset?.();
});

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createExpoNotifier().getPermission()).toBe(expectedStatus);
  });

  it('is requested after the channels are created, which only Android has', async () => {
    let channelIds;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { granted: true };
    });

    await createExpoNotifier().requestPermission();

    expect(channelIds).toEqual(Platform.OS === 'android' ? ['spoilage', 'timer'] : []);
  });
});

describe('scheduling', () => {
  it("uses a date trigger on the subject's channel", async () => {
    await createExpoNotifier().schedule('alert', FIRE_AT, PAYLOAD);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'alert',
      trigger: { type: 'date', date: FIRE_AT, channelId: 'spoilage' },
    });
  });

  it('lists a notification as it was scheduled, though iOS reports an interval', async () => {
    const notifier = createExpoNotifier();
    await notifier.schedule('alert', FIRE_AT, PAYLOAD);
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...request, trigger: { type: 'timeInterval', seconds: 115_200 } },
    ]);

    const pending = await notifier.listPending();

    expect(pending).toEqual([{ id: 'alert', fireAt: FIRE_AT, payload: PAYLOAD }]);
  });

  it('dismisses the delivered notifications when it cancels all', async () => {
    await createExpoNotifier().cancelAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('shows a banner with sound in the foreground', async () => {
    createExpoNotifier();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('taps', () => {
  it('include the one that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('alert'));

    const listener = subscribeToTaps();

    expect(listener.mock.calls).toEqual([[SUBJECT]]);
  });

  it('report the launch once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('alert'));
    const listener = subscribeToTaps();

    emitResponse(createResponse('alert'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('are cleared, so that a later subscriber does not replay them', () => {
    subscribeToTaps();

    emitResponse(createResponse('alert'));

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('are reported for each notification', () => {
    const listener = subscribeToTaps();

    emitResponse(createResponse('first'));
    emitResponse(createResponse('second'));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it.each([null, { fireAt: FIRE_AT, subject: { kind: 'spoilage' } }])(
    'ignore a notification whose data is %j',
    (data) => {
      const listener = subscribeToTaps();

      emitResponse(createResponse('other', data));

      expect(listener).not.toHaveBeenCalled();
    },
  );
});
