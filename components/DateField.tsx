import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatDate, formatTimeOfDay } from '../domain/values/dates';
import type { DateTimePickerProps } from '../platform/dateTimePicker';
import { usePlatform } from '../platform/PlatformProvider';
import type { FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: Date | null;
  onChange: (value: Date) => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  /** `datetime` adds a second field for the time of day. */
  mode?: 'date' | 'datetime';
  maximumDate?: Date;
}

export function DateField({
  value,
  onChange,
  onClear,
  mode = 'date',
  maximumDate,
  trailing,
  className,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = usePlatform();
  const [picker, setPicker] = useState<Pick<DateTimePickerProps, 'mode' | 'value'> | null>(null);

  const clearButton = value && onClear && (
    <IconButton
      variant="plain"
      icon={CircleX}
      label={`Clear ${fieldProps.label.toLowerCase()}`}
      onPress={onClear}
      className="-ml-2 -mr-3"
    />
  );

  return (
    <View className={className}>
      <View className="flex-row gap-2">
        <SelectField
          {...fieldProps}
          value={value && formatDate(value.toISOString())}
          trailing={clearButton ?? trailing}
          onPress={() => setPicker({ mode: 'date', value: value ?? new Date() })}
          className="flex-[3]"
        />
        {mode === 'datetime' && (
          <SelectField
            label="At"
            value={value && formatTimeOfDay(value.toISOString())}
            onPress={() => setPicker({ mode: 'time', value: value ?? new Date() })}
            className="flex-[2]"
          />
        )}
      </View>
      {picker && (
        <DateTimePicker
          {...picker}
          title={fieldProps.label}
          maximumDate={maximumDate}
          onConfirm={date => {
            setPicker(null);
            onChange(date);
          }}
          onCancel={() => setPicker(null)}
        />
      )}
    </View>
  );
}
