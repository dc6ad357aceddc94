import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import type { DateTimePickerProps } from '../platform/dateTimePicker';
import { useColors } from '../theme/useColors';

/** The iOS picker is an inline view, so it needs a sheet. Android uses DateTimePicker.android.tsx. */
export function DateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const [selection, setSelection] = useState(value);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');

  return (
    <BottomSheet
      title={title}
      visible={status === 'open'}
      onClose={() => setStatus('cancelled')}
      onHidden={() => (status === 'confirmed' ? onConfirm(selection) : onCancel())}
    >
      <NativeDateTimePicker
        {...pickerProps}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => setStatus('confirmed')} />
    </BottomSheet>
  );
}
