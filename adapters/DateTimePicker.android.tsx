import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../platform/dateTimePicker';

/** Opens the system dialog once. The library's component resets the selection on every render. */
export function DateTimePicker({ onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): null {
  const { mode } = pickerProps;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
