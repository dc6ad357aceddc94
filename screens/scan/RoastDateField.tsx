import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import { parseCalendarDate, toCalendarDate } from '../../domain/values/dates';
import type { BagFormControl } from '../../hooks/bag/useBagForm';
import { useToday } from '../../hooks/useToday';
import { getScanFieldProps } from './getScanFieldProps';

interface RoastDateFieldProps {
  control: BagFormControl;
  isScanned: boolean;
}

export function RoastDateField({ control, isScanned }: RoastDateFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'roastDate' }).field;
  const today = useToday();
  return (
    <DateField
      label="Roast date"
      value={value === null ? null : parseCalendarDate(value)}
      maximumDate={endOfDay(today)}
      onChange={date => onChange(toCalendarDate(date))}
      onClear={() => onChange(null)}
      className="grow basis-[150px]"
      {...getScanFieldProps(value, isScanned)}
    />
  );
}
