import { endOfToday } from 'date-fns/endOfToday';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '../../DateField';
import type { BrewFormControl } from './brewFormControl';

interface BrewedAtFieldProps {
  control: BrewFormControl;
  /** The form's value or, until the user picks one, the saved or current time. */
  brewedAt: string;
}

export function BrewedAtField({ control, brewedAt }: BrewedAtFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'brewedAt' });
  return (
    <DateField
      label="Brewed on"
      mode="datetime"
      value={new Date(brewedAt)}
      maximumDate={endOfToday()}
      error={fieldState.error?.message}
      onChange={date => field.onChange(date.toISOString())}
    />
  );
}
