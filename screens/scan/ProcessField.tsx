import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { SelectField } from '../../components/SelectField';
import { PROCESS_LABELS, PROCESSES } from '../../domain/bag';
import type { BagFormControl } from '../../hooks/useBagForm';
import { getScanFieldProps } from './getScanFieldProps';

interface ProcessFieldProps {
  control: BagFormControl;
  isScanned: boolean;
}

export function ProcessField({ control, isScanned }: ProcessFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'process' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View className="flex-1">
      <SelectField
        label="Process"
        value={value && PROCESS_LABELS[value]}
        onPress={() => setIsSheetVisible(true)}
        {...getScanFieldProps(value, isScanned)}
      />
      <ActionSheet
        title="Process"
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[...PROCESSES, null].map(process => ({
          label: process === null ? 'Not sure' : PROCESS_LABELS[process],
          selected: process === value,
          onPress: () => onChange(process),
        }))}
      />
    </View>
  );
}
