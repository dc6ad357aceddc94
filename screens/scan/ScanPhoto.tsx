import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Photo } from '../../components/Photo';

interface ScanPhotoProps {
  photoUri: string;
  onRetake: () => void;
}

/** The scanned photo, large enough for the user to read a name that recognition missed. */
export function ScanPhoto({ photoUri, onRetake }: ScanPhotoProps): ReactElement {
  return (
    <View>
      <Photo
        uri={photoUri}
        label="Your photo of the bag"
        expandable
        className="aspect-[3/2] w-full rounded-card"
      />
      <View className="absolute right-2 top-1">
        <Chip label="Retake" icon={Camera} onPress={onRetake} />
      </View>
    </View>
  );
}
