import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/FieldFrame';
import { ROAST_LEVEL_LABELS, ROAST_LEVELS } from '../../domain/bag/bag';
import type { BagFormControl } from '../../hooks/bag/useBagForm';

interface RoastLevelFieldProps {
  control: BagFormControl;
  isScanned: boolean;
}

export function RoastLevelField({ control, isScanned }: RoastLevelFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'roastLevel' }).field;
  const isUnread = isScanned && value === null;
  return (
    <FieldFrame
      label="Roast level"
      labelHint={isUnread ? "We couldn't read this" : undefined}
      highlighted={isUnread}
    >
      <View className="py-1.5">
        <ChipGroup>
          {ROAST_LEVELS.map(level => (
            <Chip
              key={level}
              label={ROAST_LEVEL_LABELS[level]}
              selected={level === value}
              onPress={() => onChange(level === value ? null : level)}
            />
          ))}
        </ChipGroup>
      </View>
    </FieldFrame>
  );
}
