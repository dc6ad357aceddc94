import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PostPhoto } from '../../components/post/PostPhoto';
import type { PostDraft } from '../../domain/feed/postDraft';
import { usePlatform } from '../../platform/PlatformProvider';

interface DraftPhotoProps {
  photo: NonNullable<PostDraft['photo']>;
  onRemove: () => void;
}

export function DraftPhoto({ photo, onRemove }: DraftPhotoProps): ReactElement {
  const { files } = usePlatform();

  return (
    <View>
      <PostPhoto uri={files.getPhotoUri(photo.fileName)} size={photo} label="Your photo" />
      <IconButton
        icon={X}
        label="Remove photo"
        onPress={onRemove}
        className="absolute right-2 top-2"
      />
    </View>
  );
}
