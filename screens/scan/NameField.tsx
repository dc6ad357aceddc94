import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/FieldFrame';
import { FormTextField } from '../../components/FormTextField';
import { listAlternatives } from '../../domain/coffeeReview';
import type { BagFormControl } from '../../hooks/useBagForm';
import type { ScanResult } from '../../services/api/generated';
import { getScanFieldProps } from './getScanFieldProps';

const NAME_FIELDS = {
  roasterName: { label: 'Roaster', scanField: 'roaster' },
  beanName: { label: 'Bean name', scanField: 'beanName' },
} as const;

interface NameFieldProps {
  control: BagFormControl;
  name: keyof typeof NAME_FIELDS;
  scanResults: readonly ScanResult[];
}

/** A text field with one-tap alternatives that were read from the bag. */
export function NameField({ control, name, scanResults }: NameFieldProps): ReactElement {
  const { label, scanField } = NAME_FIELDS[name];
  const { field, fieldState } = useController({ control, name });
  const [isTyping, setIsTyping] = useState(false);
  const chips = listAlternatives(scanResults, scanField, field.value).map(alternative => (
    <Chip
      key={alternative}
      label={alternative}
      aria-label={`Use ${alternative} as ${label.toLowerCase()}`}
      onPress={() => field.onChange(alternative)}
    />
  ));

  if (field.value === '' && chips.length > 0 && !isTyping) {
    return (
      <FieldFrame
        label={label}
        labelHint="Tap what the bag says"
        error={fieldState.error?.message}
        highlighted
      >
        <View className="pt-1">
          <ChipGroup>
            {chips}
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
    <View className="gap-1">
      <FormTextField
        control={control}
        name={name}
        label={label}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isTyping}
        returnKeyType="done"
        onFocus={() => setIsTyping(true)}
        {...getScanFieldProps(field.value, scanResults.length > 0)}
      />
      {chips.length > 0 && <ChipGroup scrollable>{chips}</ChipGroup>}
    </View>
  );
}
