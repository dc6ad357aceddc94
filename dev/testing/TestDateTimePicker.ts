import { createElement, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../platform/dateTimePicker';

/** Has the test id `date-time-picker` and takes `fireEvent(picker, 'confirm', date)`. */
export function TestDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', { testID: 'date-time-picker', ...props });
}
