import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import type { CollectionFormValues } from '../../domain/discover/collectionForm';
import { parseCalendarDate, toCalendarDate } from '../../domain/values/dates';

interface CollectionDateFieldProps {
  control: Control<CollectionFormValues>;
  name: 'startsOn' | 'endsOn';
  label: string;
}

export function CollectionDateField({
  control,
  name,
  label,
}: CollectionDateFieldProps): ReactElement {
  // The range error belongs to endsOn, whichever date changed.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'endsOn' } });

  return (
    <DateField
      label={label}
      value={parseCalendarDate(field.value)}
      error={fieldState.error?.message}
      onChange={date => field.onChange(toCalendarDate(date))}
      className="min-w-36 flex-1"
    />
  );
}
