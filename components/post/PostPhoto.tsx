import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clampToRange, type NumberRange } from '../../domain/limits';
import type { ImageSize } from '../../platform/imageResizer';
import { Photo } from '../Photo';

/** Taller or wider photos are cropped here and shown whole in the viewer. */
const ASPECT_RATIO_RANGE: NumberRange = { min: 4 / 5, max: 16 / 9 };

interface PostPhotoProps {
  size: ImageSize;
  label: string;
  mediaKey?: string;
  uri?: string;
}

/** Reserves the photo's height before it loads, so that the list does not shift. */
export function PostPhoto({ size, ...photoProps }: PostPhotoProps): ReactElement {
  const aspectRatio = clampToRange(size.width / size.height, ASPECT_RATIO_RANGE);

  return (
    <View className="w-full" style={{ aspectRatio }}>
      <Photo {...photoProps} expandable className="h-full w-full rounded-field" />
    </View>
  );
}
