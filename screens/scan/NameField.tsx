import { clsx } from 'clsx';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/FieldFrame';
import { FormTextField } from '../../components/FormTextField';
import { listAlternatives } from '../../domain/bag/coffeeReview';
import type { BagFormControl } from '../../hooks/bag/useBagForm';
import type { ScanResult } from '../../services/api/generated';
import { AlternativeList } from './AlternativeList';
import { getScanFieldProps } from './getScanFieldProps';

const NAME_FIELDS = {
  roasterName: { label: 'Roaster', scanField: 'roaster', placeholder: 'Who roasted it?' },
  beanName: { label: 'Bean name', scanField: 'beanName', placeholder: 'What is it called?' },
} as const;

interface NameFieldProps {
  control: BagFormControl;
  name: keyof typeof NAME_FIELDS;
  scanResults: readonly ScanResult[];
}

/** A text field with one-tap alternatives that were read from the bag. */
export function NameField({ control, name, scanResults }: NameFieldProps): ReactElement {
  const { label, scanField, placeholder } = NAME_FIELDS[name];
  const { field, fieldState } = useController({ control, name });
  const [isTyping, setIsTyping] = useState(false);
  const alternatives = listAlternatives(scanResults, scanField, field.value).map(alternative => ({
    label: alternative,
    'aria-label': `Use ${alternative} as ${label.toLowerCase()}`,
    onPress: (): void => field.onChange(alternative),
  }));

  if (field.value === '' && alternatives.length > 0 && !isTyping) {
    return (
      <FieldFrame
        label={label}
        labelHint="Tap what the bag says"
        error={fieldState.error?.message}
        highlighted
      >
        <View className="py-1.5">
          <ChipGroup>
            {alternatives.map(alternative => (
              <Chip key={alternative.label} {...alternative} />
            ))}
            <Chip
              label="Type it"
              aria-label={`Type the ${label.toLowerCase()}`}
              icon={Keyboard}
              onPress={() => setIsTyping(true)}
            />
          </ChipGroup>
        </View>
      </FieldFrame>
    );
  }
  return (
    <View className={clsx(alternatives.length > 0 && 'rounded-field bg-surface-muted')}>
      <FormTextField
        control={control}
        name={name}
        label={label}
        placeholder={placeholder}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isTyping}
        returnKeyType="done"
        onFocus={() => setIsTyping(true)}
        {...getScanFieldProps(field.value, scanResults.length > 0)}
      />
      {alternatives.length > 0 && <AlternativeList alternatives={alternatives} />}
    </View>
  );
}
