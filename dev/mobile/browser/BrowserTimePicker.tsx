import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../../apps/mobile/src/components/ActionButton';
import { Sheet } from '../../../apps/mobile/src/components/Sheet';
import { TextField } from '../../../apps/mobile/src/components/TextField';
import type { TimePickerProps } from '../../../apps/mobile/src/services/time-picker/time-picker';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** A text field in place of the native time picker. */
export function BrowserTimePicker({ time, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const [text, setText] = useState(time);
  return (
    <Sheet
      title="Choose a time"
      onClose={onCancel}
      footer={
        <ActionButton
          label="Set time"
          isDisabled={!TIME_PATTERN.test(text)}
          onPress={() => onConfirm(text)}
        />
      }
    >
      <TextField label="Time" hint="For example 18:00" value={text} onChangeText={setText} />
    </Sheet>
  );
}
