import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatDecimal, parseDecimal } from '../../../domain/values/numbers';
import { BareTextInput } from '../../BareTextInput';
import { FieldError } from '../../FieldError';
import { getFieldBorderClassName } from '../../FieldFrame';
import { StarRatingInput } from '../../StarRatingInput';
import { Typography } from '../../Typography';
import type { BrewFormControl } from './brewFormControl';

interface RatingFieldProps {
  control: BrewFormControl;
}

export function RatingField({ control }: RatingFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'rating' });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-y-1">
        <Typography variant="heading">Rating</Typography>
        <View className="max-w-full flex-row items-center gap-1.5">
          <StarRatingInput
            value={error ? null : parseDecimal(field.value)}
            onChange={rating => field.onChange(formatDecimal(rating))}
          />
          <BareTextInput
            aria-label="Rating out of 5"
            inputMode="decimal"
            returnKeyType="done"
            placeholder="–"
            selectTextOnFocus
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className={clsx(
              'min-h-11 w-[54px] rounded-field border bg-surface text-center',
              getFieldBorderClassName({ error, focused: isFocused }),
            )}
          />
        </View>
      </View>
      {error !== undefined && (
        <View className="items-end">
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
