import type { ComponentType, ReactNode } from 'react';

export interface TimePickerProps {
  /** "HH:mm". */
  time: string;
  onConfirm(time: string): void;
  onCancel(): void;
  /** For a picker with no dialog of its own: shows `control` in a sheet that can confirm. */
  renderSheet(control: ReactNode, selectedTime: string): ReactNode;
}

/** Asks for a time of day while it is mounted. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
