import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasPhoto, type BagRecord } from '../../domain/records';
import { RecordPhoto } from '../brew/RecordPhoto';
import { CoffeeTile } from '../coffee/CoffeeTile';

interface BagThumbnailProps {
  bag: BagRecord;
  size: number;
}

/** The owner's photo of the bag, or its generated artwork when there is none. */
export function BagThumbnail({ bag, size }: BagThumbnailProps): ReactElement {
  if (!hasPhoto(bag)) {
    return <CoffeeTile coffee={bag} size={size} />;
  }
  return (
    <View style={{ width: size, height: size }}>
      <RecordPhoto record={bag} label="Photo of the bag" className="flex-1 rounded-field" />
    </View>
  );
}
