import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../platform/dateTimePicker';

/** Has the test id `date-time-picker` and takes `fireEvent(picker, 'confirm', date)`. */
export function TestDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" {...props} />;
}
