import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { createSystemSettings } from './device-system-settings';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.crisper' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exact-alarm-action' },
  startActivityAsync: jest.fn(),
}));

it.each([
  [30, false],
  [31, true],
])('on version %i, has the exact alarm setting on Android only: %s', (version, isExpected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  const { hasExactAlarmSetting } = createSystemSettings();

  expect(hasExactAlarmSetting).toBe(isExpected && Platform.OS === 'android');
});

it("opens the app's own page of Alarms & reminders", async () => {
  await createSystemSettings().openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('exact-alarm-action', {
    data: 'package:app.crisper',
  });
});
