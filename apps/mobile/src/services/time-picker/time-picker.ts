import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** "HH:mm". */
  time: string;
  onConfirm(time: string): void;
  onCancel(): void;
}

/** Asks for a time of day while it is mounted. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
