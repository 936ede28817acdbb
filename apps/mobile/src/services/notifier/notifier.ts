import type { Timestamp } from '../../domain/dates';
import type { PermissionService } from '../permission';

/** What a notification is about, which decides its channel and the screen that a tap opens. */
export type NotificationSubject = { kind: 'spoilage'; itemId: string } | { kind: 'timer' };

export interface NotificationPayload {
  title: string;
  body: string;
  subject: NotificationSubject;
}

export interface PendingNotification {
  id: string;
  fireAt: Timestamp;
  payload: NotificationPayload;
}

export interface Notifier extends PermissionService {
  /** Replaces a pending notification that has the same `id`. */
  schedule(id: string, fireAt: Timestamp, payload: NotificationPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (subject: NotificationSubject) => void): () => void;
}
