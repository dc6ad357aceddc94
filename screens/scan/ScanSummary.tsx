import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Photo } from '../../components/Photo';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { countScannedFields, listEmptyFields } from '../../domain/bag/bagForm';
import { formatCount } from '../../domain/values/text';
import type { BagFormControl } from '../../hooks/bag/useBagForm';
import type { ScanResult } from '../../services/api/generated';

function formatNextStep(emptyFieldCount: number): string {
  if (emptyFieldCount === 0) {
    return 'Everything is filled in.';
  }
  return emptyFieldCount === 1 ? 'One still needs a look.' : 'The others are optional.';
}

interface ScanSummaryProps {
  control: BagFormControl;
  photoUri: string;
  scanResults: readonly ScanResult[];
  onRetake: () => void;
}

export function ScanSummary({
  control,
  photoUri,
  scanResults,
  onRetake,
}: ScanSummaryProps): ReactElement {
  const emptyFieldCount = useWatch({ control, compute: values => listEmptyFields(values).length });
  return (
    <View className="flex-row items-center gap-3">
      <Photo
        uri={photoUri}
        label="Your photo of the bag"
        expandable
        className="h-[72px] w-16 rounded-field"
      />
      <View className="flex-1">
        <Typography role="heading" variant="heading">
          We read {formatCount(countScannedFields(scanResults), 'detail')}
        </Typography>
        <Typography variant="caption" tone="textMuted">
          {formatNextStep(emptyFieldCount)}
        </Typography>
      </View>
      <TextButton label="Retake" onPress={onRetake} />
    </View>
  );
}
