import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getIdentityColor, getInitials } from '../theme/bagDesign';
import { Icon } from './Icon';
import { useImageSource } from './MediaSourceContext';
import { Typography } from './Typography';

interface AvatarProps {
  name: string;
  avatarKey?: string | null;
  /** Local file that takes precedence over `avatarKey`. */
  uri?: string | null;
  size?: number;
}

/** The initial stays behind the photo, so it shows while the photo loads or if loading fails. */
export function Avatar({ name, avatarKey, uri, size = 40 }: AvatarProps): ReactElement {
  const source = useImageSource(avatarKey, uri);
  const [initial] = getInitials(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getIdentityColor(name) }}
    >
      {initial === undefined ? (
        <Icon icon={UserRound} size={size * 0.45} tone="onInverse" />
      ) : (
        <Typography
          variant="title"
          tone="onInverse"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Typography>
      )}
      {source && (
        <Image
          source={source}
          cachePolicy="memory-disk"
          recyclingKey={source.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
