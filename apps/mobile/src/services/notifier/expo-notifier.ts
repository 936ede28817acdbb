import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import { toPermissionStatus } from '../permission';
import type { NotificationSubject, Notifier, PendingNotification } from './notifier';

/** Android's channels, by subject kind. Users can silence one and keep the other. */
const CHANNELS: Record<NotificationSubject['kind'], Notifications.NotificationChannelInput> = {
  spoilage: {
    name: 'Spoilage alerts',
    description: 'One reminder on days when food needs using',
    importance: Notifications.AndroidImportance.DEFAULT,
  },
  timer: {
    name: 'Cooking timers',
    description: 'A ring when a timer ends',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
};

/** `fireAt` travels in the data because iOS reports a pending date trigger as an interval. */
const notificationDataSchema = z.object({
  fireAt: z.number(),
  subject: z.union([
    z.object({ kind: z.literal('spoilage'), itemId: z.string() }),
    z.object({ kind: z.literal('timer') }),
  ]),
});

/** Returns undefined for a notification that this adapter did not schedule. */
function parseRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): PendingNotification | undefined {
  const { data } = notificationDataSchema.safeParse(content.data);
  if (!data) return undefined;
  const payload = { title: content.title ?? '', body: content.body ?? '', subject: data.subject };
  return { id: identifier, fireAt: data.fireAt, payload };
}

async function createChannel(kind: NotificationSubject['kind']): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(kind, CHANNELS[kind]);
}

export function createExpoNotifier(): Notifier {
  let lastTapKey: string | undefined;

  // Without a handler nothing shows in the foreground, and Android hides a banner that has no sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await Promise.all([createChannel('spoilage'), createChannel('timer')]);
      const ios = { allowAlert: true, allowSound: true };
      return toPermissionStatus(await Notifications.requestPermissionsAsync({ ios }));
    },

    async schedule(id, fireAt, { title, body, subject }) {
      await createChannel(subject.kind);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { fireAt, subject } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: subject.kind,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },

    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        const subject = parseRequest(notification.request)?.payload.subject;
        if (subject) listener(subject);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
