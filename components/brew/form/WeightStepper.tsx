import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { NumberRange } from '../../../domain/limits';
import { formatDecimal, parseDecimal, stepDecimal } from '../../../domain/values/numbers';
import { usePlatform } from '../../../platform/PlatformProvider';
import { BareTextInput } from '../../BareTextInput';
import { FieldError } from '../../FieldError';
import { getFieldBorderClassName } from '../../FieldFrame';
import { Typography } from '../../Typography';
import type { BrewFormControl } from './brewFormControl';
import { StepperButton } from './StepperButton';

interface WeightStepperProps {
  control: BrewFormControl;
  name: 'doseG' | 'waterG';
  label: string;
  stepG: number;
  range: NumberRange;
  onEdit: () => void;
}

export function WeightStepper({
  control,
  name,
  label,
  stepG,
  range,
  onEdit,
}: WeightStepperProps): ReactElement {
  const { haptics } = usePlatform();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;

  function changeText(text: string): void {
    field.onChange(text);
    onEdit();
  }

  function addWeight(deltaG: number): void {
    haptics.playEffect('selection');
    changeText(formatDecimal(stepDecimal(parseDecimal(field.value) ?? 0, deltaG, range)));
  }

  return (
    <View className="min-w-[150px] flex-1 gap-1.5">
      <View
        className={clsx(
          'flex-row rounded-field border bg-surface',
          getFieldBorderClassName({ error, focused: isFocused }),
        )}
      >
        <StepperButton
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          onStep={() => addWeight(-stepG)}
        />
        <View className="flex-1 pt-2">
          <Typography variant="caption" tone="textMuted" className="-mb-1.5 text-center">
            {label} (g)
          </Typography>
          <BareTextInput
            variant="figure"
            aria-label={label}
            inputMode="decimal"
            returnKeyType="done"
            placeholder="–"
            selectTextOnFocus
            value={field.value}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="min-h-11 text-center"
          />
        </View>
        <StepperButton
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          onStep={() => addWeight(stepG)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
