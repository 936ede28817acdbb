import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../store/hooks';

const TITLE = 'Time of day';

interface AlertTimeRowProps {
  time: string;
  onChange(time: string): void;
}

export function AlertTimeRow({ time, onChange }: AlertTimeRowProps): ReactNode {
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  function confirmTime(selectedTime: string): void {
    closePicker();
    onChange(selectedTime);
  }

  function renderSheet(control: ReactNode, selectedTime: string): ReactNode {
    return (
      <Sheet
        title={TITLE}
        subtitle="When alerts arrive"
        onClose={closePicker}
        footer={<ActionButton label="Set time" onPress={() => confirmTime(selectedTime)} />}
      >
        {control}
      </Sheet>
    );
  }

  return (
    <>
      <MenuRow icon={Clock} title={TITLE} detail={time} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <TimePicker
          time={time}
          onConfirm={confirmTime}
          onCancel={closePicker}
          renderSheet={renderSheet}
        />
      )}
    </>
  );
}
