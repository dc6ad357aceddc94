import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { SelectField } from '../../components/SelectField';
import { PROCESS_LABELS, PROCESSES, ROAST_LEVEL_LABELS, ROAST_LEVELS } from '../../domain/bag/bag';
import type { BagFormControl } from '../../hooks/bag/useBagForm';
import { getScanFieldProps } from './getScanFieldProps';

const OPTION_FIELDS = {
  process: {
    label: 'Process',
    options: PROCESSES.map(value => ({ value, label: PROCESS_LABELS[value] })),
  },
  roastLevel: {
    label: 'Roast level',
    options: ROAST_LEVELS.map(value => ({ value, label: ROAST_LEVEL_LABELS[value] })),
  },
};
const EMPTY_OPTION = { value: null, label: 'Not sure' };

interface OptionFieldProps {
  control: BagFormControl;
  name: keyof typeof OPTION_FIELDS;
  isScanned: boolean;
}

/** A field that opens a sheet of its fixed options. */
export function OptionField({ control, name, isScanned }: OptionFieldProps): ReactElement {
  const { label, options } = OPTION_FIELDS[name];
  const { value, onChange } = useController({ control, name }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View className="flex-1">
      <SelectField
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
        {...getScanFieldProps(value, isScanned)}
      />
      <ActionSheet
        title={label}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[...options, EMPTY_OPTION].map(option => ({
          label: option.label,
          selected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </View>
  );
}
