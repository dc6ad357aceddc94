import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PROCESS_LABELS, ROAST_LEVEL_LABELS } from '../../domain/bag/bag';
import { formatGrams } from '../../domain/brew/recipeFormat';
import { hasPhoto, type BagRecord } from '../../domain/records';
import { formatDate } from '../../domain/values/dates';
import { RecordPhoto } from '../brew/RecordPhoto';
import { Card } from '../Card';
import { Typography } from '../Typography';

interface BagDetailsProps {
  bag: BagRecord;
}

export function BagDetails({ bag }: BagDetailsProps): ReactElement | null {
  const details = [
    { label: 'Region', value: bag.originRegion },
    { label: 'Process', value: bag.process && PROCESS_LABELS[bag.process] },
    { label: 'Roast level', value: bag.roastLevel && ROAST_LEVEL_LABELS[bag.roastLevel] },
    { label: 'Roast date', value: bag.roastDate && formatDate(bag.roastDate) },
    { label: 'Bag size', value: formatGrams(bag.weightG) },
    { label: 'Finished', value: bag.finishedAt && formatDate(bag.finishedAt) },
  ].filter(({ value }) => value !== null);

  if (details.length === 0 && !hasPhoto(bag)) {
    return null;
  }
  return (
    <Card className="gap-3">
      <RecordPhoto
        record={bag}
        label="Photo of the bag"
        expandable
        className="h-40 rounded-field"
      />
      {details.length > 0 && (
        <View className="flex-row flex-wrap gap-y-3">
          {details.map(({ label, value }) => (
            <View key={label} accessible className="min-w-[50%] max-w-full pr-2">
              <Typography variant="label" tone="textMuted">
                {label}
              </Typography>
              <Typography variant="bodyStrong">{value}</Typography>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
