import type { ReactElement } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { clampToRange, RATING_RANGE, RATING_STEP } from '../domain/limits';
import { usePlatform } from '../platform/PlatformProvider';
import { STAR_POSITIONS, StarGlyph } from './StarGlyph';
import { formatStarLabel } from './StarRating';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StarRatingInputProps {
  value: number | null;
  onChange: (rating: number) => void;
  size?: number;
}

/** The left half of a star selects a half step. Screen readers adjust the row as one slider. */
export function StarRatingInput({
  value,
  onChange,
  size = 34,
}: StarRatingInputProps): ReactElement {
  const { haptics } = usePlatform();
  const currentRating = value ?? 0;

  function selectRating(rating: number): void {
    haptics.playEffect('selection');
    onChange(clampToRange(rating, RATING_RANGE));
  }

  function adjustRating({ nativeEvent }: AccessibilityActionEvent): void {
    selectRating(
      currentRating + (nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP),
    );
  }

  return (
    <View
      accessible
      // Unlike role="slider", this sets the trait that VoiceOver needs to adjust the value.
      accessibilityRole="adjustable"
      aria-label="Rating"
      aria-valuetext={value === null ? 'Not rated' : formatStarLabel(value)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustRating}
      className="shrink flex-row"
    >
      {STAR_POSITIONS.map(position => (
        <View
          key={position}
          className="min-h-11 shrink items-center justify-center"
          style={{ width: size + 10 }}
        >
          <StarGlyph position={position} rating={currentRating} size={size} outlined />
          <View className="absolute inset-0 flex-row overflow-hidden rounded-full">
            {[position - RATING_STEP, position].map(rating => (
              <Pressable
                key={rating}
                testID={`rating-${rating}`}
                accessible={false}
                onPress={() => selectRating(rating)}
                className="flex-1 active:bg-rating/20"
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
