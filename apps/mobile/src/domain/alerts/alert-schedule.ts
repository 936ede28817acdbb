import type { LocalDate, Timestamp } from '../dates';

export const ALERT_LEAD_DAYS = [1, 2, 3] as const;

/** When an item's alert is due, as last planned. */
export interface AlertSchedule {
  itemId: string;
  /** Null while the phone holds no notification for it, so that it does not count as delivered. */
  notificationId: string | null;
  alertDate: LocalDate;
  fireAt: Timestamp;
  /** The item's `estimatedExpiry` in the notification. */
  announcedExpiry: LocalDate;
}
