import { clsx } from 'clsx';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationsMs } from '../theme/motion';
import { Icon } from './Icon';
import { useImageSource } from './MediaSourceContext';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

interface PhotoProps {
  mediaKey?: string | null;
  /** Local file that takes precedence over `mediaKey`. */
  uri?: string | null;
  label: string;
  /** Opens the full-screen viewer on press. */
  expandable?: boolean;
  /** Must set the size, so that loading the photo does not shift the layout. */
  className: string;
}

export function Photo({
  mediaKey,
  uri,
  label,
  expandable = false,
  className,
}: PhotoProps): ReactElement {
  const source = useImageSource(mediaKey, uri);
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const frameClassName = clsx(
    'items-center justify-center overflow-hidden bg-surface-muted',
    className,
  );
  const content = (
    <>
      <Icon icon={ImageIcon} size={24} tone="textMuted" />
      <Image
        source={source}
        recyclingKey={source?.uri}
        transition={durationsMs.short}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
  if (!expandable) {
    return (
      <View accessible role="img" aria-label={label} className={frameClassName}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsViewerVisible(true)}
        className={frameClassName}
      >
        {content}
      </Touchable>
      {isViewerVisible && (
        <PhotoViewer source={source} label={label} onClose={() => setIsViewerVisible(false)} />
      )}
    </>
  );
}
