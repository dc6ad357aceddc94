import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';

/** The screens that can follow Coffee review. */
export type ReviewDestination = 'BrewForm' | 'BagDetail' | 'Compose';

interface CoffeeReviewFooterProps {
  /** The open form that the bag is being added to, if any. */
  openForm: ReviewDestination | null;
  isSaving: boolean;
  onSave: (destination: ReviewDestination) => void;
}

export function CoffeeReviewFooter({
  openForm,
  isSaving,
  onSave,
}: CoffeeReviewFooterProps): ReactElement {
  if (openForm !== null) {
    return <Button label="Save and continue" loading={isSaving} onPress={() => onSave(openForm)} />;
  }
  return (
    <View className="flex-row gap-2">
      <Button
        label="Save only"
        variant="secondary"
        disabled={isSaving}
        onPress={() => onSave('BagDetail')}
      />
      <Button
        label="Save and log"
        aria-label="Save and log a brew"
        loading={isSaving}
        onPress={() => onSave('BrewForm')}
        className="flex-1"
      />
    </View>
  );
}
