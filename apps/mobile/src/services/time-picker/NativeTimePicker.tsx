import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '../../theme/hooks';
import type { TimePickerComponent, TimePickerProps } from './time-picker';

// The pickers work in UTC, because Hermes keeps an outdated zone for `Date` after the user travels.
const TIME_ZONE_NAME = 'UTC';

function toPickerDate(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function toTime(pickerDate: Date): string {
  return pickerDate.toISOString().slice(11, 16);
}

function AndroidTimeDialog({ time, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const { primary } = useColors();
  // Opened once: the library's component would reset the dialog whenever a callback changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(time),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: true,
      positiveButton: { textColor: primary },
      negativeButton: { textColor: primary },
      onValueChange: (_event, pickerDate) => onConfirm(toTime(pickerDate)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

function IosTimeWheel({ time, renderSheet }: TimePickerProps): ReactNode {
  const [selectedTime, setSelectedTime] = useState(time);
  const colors = useColors();
  return renderSheet(
    <DateTimePicker
      mode="time"
      display="spinner"
      // The 24-hour clock, as the app shows times.
      locale="en-GB"
      value={toPickerDate(selectedTime)}
      timeZoneName={TIME_ZONE_NAME}
      textColor={colors.text}
      onValueChange={(_event, pickerDate) => setSelectedTime(toTime(pickerDate))}
      style={styles.wheel}
    />,
    selectedTime,
  );
}

export const NativeTimePicker: TimePickerComponent =
  Platform.OS === 'android' ? AndroidTimeDialog : IosTimeWheel;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
