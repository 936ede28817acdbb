import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import {
  flushUpdates,
  launchApp,
  pressControl,
  spendTimeInBackground,
} from '../../../../../dev/testing/render-app';
import { NativeTimePicker } from '../../services/time-picker/NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** The one item expires on 15 January. */
async function openSettings({ permissionStatus = 'granted', hasExactAlarmSetting = false } = {}) {
  const { services } = await createTestContext({ foodItems: [createFoodItem({ daysLeft: 5 })] });
  services.notifier.permission.status = permissionStatus;
  services.systemSettings.hasExactAlarmSetting = hasExactAlarmSetting;
  services.TimePicker = NativeTimePicker;
  return launchApp(services, '/settings');
}

function listAlertTimes({ services }) {
  return services.notifier.pending.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
}

/** The options of Android's dialog, or the props of the iOS wheel. */
function getPicker() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

function selectTime(time) {
  act(() => getPicker().onValueChange({}, new Date(`2000-01-01T${time}Z`)));
}

it('cancels the alerts when they are switched off', async () => {
  const app = await openSettings();

  fireEvent(screen.getByLabelText('Spoilage alerts'), 'valueChange', false);
  await flushUpdates();

  expect(listAlertTimes(app)).toEqual([]);
});

it('moves the alert when the lead days change', async () => {
  const app = await openSettings();

  await pressControl('3 days', 'radio');

  expect(listAlertTimes(app)).toEqual(['2027-01-12T18:00']);
});

describe('the time picker', () => {
  it('starts at the saved time', async () => {
    await openSettings();

    await pressControl('Time of day, 18:00');

    expect(getPicker()).toMatchObject({
      value: new Date('2000-01-01T18:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it('moves the alert to the confirmed time', async () => {
    const app = await openSettings();
    await pressControl('Time of day, 18:00');

    selectTime('07:05');
    await (Platform.OS === 'android' ? flushUpdates() : pressControl('Set time'));

    expect(listAlertTimes(app)).toEqual(['2027-01-13T07:05']);
  });

  it('changes nothing when it is closed', async () => {
    const app = await openSettings();
    await pressControl('Time of day, 18:00');

    if (Platform.OS === 'android') {
      act(() => getPicker().onDismiss());
    } else {
      selectTime('07:05');
      await pressControl('Close');
    }

    expect(listAlertTimes(app)).toEqual(['2027-01-13T18:00']);
  });
});

describe('the permission banner', () => {
  it('links to system settings when permission is denied', async () => {
    const { services } = await openSettings({ permissionStatus: 'denied' });

    await pressControl('Open settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('goes when the user returns with permission', async () => {
    const app = await openSettings({ permissionStatus: 'denied' });

    app.services.notifier.permission.status = 'granted';
    await spendTimeInBackground(app, 10_000);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('asks for a permission that was skipped, which schedules the alert', async () => {
    const app = await openSettings({ permissionStatus: 'undetermined' });

    await pressControl('Turn on notifications');

    expect(listAlertTimes(app)).toEqual(['2027-01-13T18:00']);
  });
});

describe('exact alarms', () => {
  it('are not offered where the system has no such setting', async () => {
    await openSettings();

    expect(screen.queryByText('Alarms & reminders')).not.toBeOnTheScreen();
  });

  it('open their system setting', async () => {
    const { services } = await openSettings({ hasExactAlarmSetting: true });

    await pressControl(/^Alarms & reminders/);

    expect(services.systemSettings.openedPages).toEqual(['exact_alarms']);
  });

  it('apply to the pending alerts when the user returns', async () => {
    const app = await openSettings({ hasExactAlarmSetting: true });
    const schedule = jest.spyOn(app.services.notifier, 'schedule');

    await spendTimeInBackground(app, 10_000);

    expect(schedule).toHaveBeenCalledTimes(1);
  });
});
