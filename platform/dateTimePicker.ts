import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  /** `date` keeps the time of `value`; `time` keeps its date. */
  mode: 'date' | 'time';
  /** The initial selection. */
  value: Date;
  title: string;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal dialog that is open while mounted. Unmount it in `onConfirm` and `onCancel`. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
