import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isBagOpen } from '../../domain/bag/bag';
import type { BagSummary } from '../../domain/bag/bagInventory';
import { getRoastAgeDays } from '../../domain/bag/roastAge';
import { splitQuantity } from '../../domain/brew/recipeFormat';
import { formatInteger } from '../../domain/values/numbers';
import { formatCount } from '../../domain/values/text';
import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { StatRow, type Stat } from '../StatRow';
import { TextButton } from '../TextButton';
import { Typography } from '../Typography';
import { RemainingAmountBar } from './RemainingAmountBar';
import { WeightCorrectionForm } from './WeightCorrectionForm';

function formatAge(ageDays: number | null): Pick<Stat, 'value' | 'unit'> {
  return splitQuantity(ageDays === null ? '–' : formatCount(ageDays, 'day'));
}

interface BagUsageCardProps {
  summary: BagSummary;
  bestRating: number | null;
  today: Date;
  onCorrectWeight: (remainingG: number) => void;
}

export function BagUsageCard({
  summary,
  bestRating,
  today,
  onCorrectWeight,
}: BagUsageCardProps): ReactElement {
  const { bag, remaining, brewCount, totalDoseG } = summary;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Card className="gap-3">
        <StatRow
          stats={[
            { label: 'Brews', value: formatInteger(brewCount) },
            { label: 'Brewed', value: formatInteger(Math.round(totalDoseG)), unit: 'g' },
            isBagOpen(bag)
              ? { label: 'Off roast', ...formatAge(getRoastAgeDays(bag.roastDate, today)) }
              : { label: 'Best rating', value: String(bestRating ?? '–') },
          ]}
        />
        {isBagOpen(bag) && (
          <>
            <Divider />
            <View className="-mb-1 flex-row items-center gap-4">
              <View className="flex-1">
                {remaining ? (
                  <RemainingAmountBar coffee={bag} remaining={remaining} />
                ) : (
                  <Typography variant="caption" tone="textMuted">
                    Weigh the bag to count the cups left.
                  </Typography>
                )}
              </View>
              <TextButton
                label={remaining ? 'Correct amount' : 'Set amount'}
                size="small"
                onPress={() => setIsSheetVisible(true)}
              />
            </View>
          </>
        )}
      </Card>
      <BottomSheet
        visible={isSheetVisible}
        title="How much is left?"
        onClose={() => setIsSheetVisible(false)}
      >
        <WeightCorrectionForm
          initialWeightG={remaining?.weightG ?? null}
          onSubmit={remainingG => {
            onCorrectWeight(remainingG);
            setIsSheetVisible(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
