import type { ReactElement } from 'react';
import type { CoffeeNames } from '../../domain/bag/bag';
import { formatBrewSummary } from '../../domain/brew/recipeFormat';
import type { BrewRecord } from '../../domain/records';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { CoffeeRow } from '../coffee/CoffeeRow';
import { StarRatingInput } from '../StarRatingInput';

interface RateBrewSheetProps {
  visible: boolean;
  brew: BrewRecord;
  coffee: CoffeeNames;
  /** Called on every change, so the rating is kept however the sheet closes. */
  onRate: (rating: number) => void;
  onClose: () => void;
}

export function RateBrewSheet({
  visible,
  brew,
  coffee,
  onRate,
  onClose,
}: RateBrewSheetProps): ReactElement {
  return (
    <BottomSheet visible={visible} title="How was it?" onClose={onClose}>
      <CoffeeRow coffee={coffee} detail={formatBrewSummary(brew)} />
      <Card className="flex-row justify-center">
        <StarRatingInput value={brew.rating} onChange={onRate} size={44} />
      </Card>
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
}
