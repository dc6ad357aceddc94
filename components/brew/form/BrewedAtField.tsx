import { endOfToday } from 'date-fns/endOfToday';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '../../DateField';
import type { BrewFormControl } from './brewFormControl';

interface BrewedAtFieldProps {
  control: BrewFormControl;
  /** Undefined for a new brew, which shows the current time. */
  savedBrewedAt: string | undefined;
}

export function BrewedAtField({ control, savedBrewedAt }: BrewedAtFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'brewedAt' });
  const brewedAt = field.value ?? savedBrewedAt;
  return (
    <DateField
      label="Brewed on"
      mode="datetime"
      value={brewedAt === undefined ? new Date() : new Date(brewedAt)}
      maximumDate={endOfToday()}
      error={fieldState.error?.message}
      onChange={date => field.onChange(date.toISOString())}
    />
  );
}
