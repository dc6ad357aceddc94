import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import type { BagFormControl } from '../../hooks/useBagForm';
import type { ScanResult } from '../../services/api/generated';
import { getScanFieldProps } from './getScanFieldProps';
import { NameField } from './NameField';
import { ProcessField } from './ProcessField';
import { RoastDateField } from './RoastDateField';
import { RoastLevelField } from './RoastLevelField';

const ORIGIN_FIELD_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'done',
  className: 'flex-1',
} as const;

interface BagFormFieldsProps {
  control: BagFormControl;
  /** The scans that found text. Without any, no field is marked as read or unread. */
  scanResults?: readonly ScanResult[];
  belowNames?: ReactNode;
}

export function BagFormFields({
  control,
  scanResults = [],
  belowNames,
}: BagFormFieldsProps): ReactElement {
  const isScanned = scanResults.length > 0;
  const [country, region, weight] = useWatch({
    control,
    name: ['originCountry', 'originRegion', 'weightG'],
  });
  return (
    <View className="gap-2">
      <NameField control={control} name="roasterName" scanResults={scanResults} />
      <NameField control={control} name="beanName" scanResults={scanResults} />
      {belowNames}
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="originCountry"
          label="Country"
          {...ORIGIN_FIELD_PROPS}
          {...getScanFieldProps(country, isScanned)}
        />
        <FormTextField
          control={control}
          name="originRegion"
          label="Region"
          {...ORIGIN_FIELD_PROPS}
          {...getScanFieldProps(region, isScanned)}
        />
      </View>
      <View className="flex-row gap-2">
        <ProcessField control={control} isScanned={isScanned} />
        <RoastDateField control={control} isScanned={isScanned} />
      </View>
      <RoastLevelField control={control} isScanned={isScanned} />
      <FormTextField
        control={control}
        name="weightG"
        label="Bag size in grams"
        inputMode="decimal"
        returnKeyType="done"
        {...getScanFieldProps(weight, isScanned)}
      />
    </View>
  );
}
