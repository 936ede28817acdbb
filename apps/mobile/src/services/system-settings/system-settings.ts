export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Whether the system has the "Alarms & reminders" setting: Android 12 and later. */
  hasExactAlarmSetting: boolean;
  /** Resolves when the user returns to the app. */
  openExactAlarmSettings(): Promise<void>;
}
