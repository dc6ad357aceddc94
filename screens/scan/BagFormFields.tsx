import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import type { BagFormControl } from '../../hooks/bag/useBagForm';
import type { ScanResult } from '../../services/api/generated';
import { getScanFieldProps } from './getScanFieldProps';
import { NameField } from './NameField';
import { OptionField } from './OptionField';
import { RoastDateField } from './RoastDateField';
import { RoastLevelField } from './RoastLevelField';

const ORIGIN_FIELD_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  placeholder: 'Optional',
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
  const isRoastLevelScanned = scanResults.some(result => result.roastLevel !== null);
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
        <OptionField control={control} name="process" isScanned={isScanned} />
        {isRoastLevelScanned && <OptionField control={control} name="roastLevel" isScanned />}
      </View>
      {!isRoastLevelScanned && <RoastLevelField control={control} isScanned={isScanned} />}
      <View className="flex-row flex-wrap gap-2">
        <RoastDateField control={control} isScanned={isScanned} />
        <FormTextField
          control={control}
          name="weightG"
          label="Bag size (g)"
          aria-label="Bag size in grams"
          placeholder="Optional"
          inputMode="decimal"
          returnKeyType="done"
          className="grow basis-[150px]"
          {...getScanFieldProps(weight, isScanned)}
        />
      </View>
    </View>
  );
}
