import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { formatCount } from '../../domain/values/text';
import { shadows } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface NewPostsPillProps {
  postCount: number;
  isLoading: boolean;
  onPress: () => void;
}

/** Floats over the top edge of its parent. */
export function NewPostsPill({ postCount, isLoading, onPress }: NewPostsPillProps): ReactElement {
  return (
    <View className="absolute -top-7 self-center" aria-live="polite">
      <Animated.View entering={FadeInUp.duration(durationsMs.medium)}>
        <Touchable className="justify-center" aria-busy={isLoading} onPress={onPress}>
          <View
            className="min-h-10 flex-row items-center gap-2 rounded-full bg-accent px-5"
            style={shadows.floating}
          >
            {isLoading ? (
              <Spinner tone="onAccent" />
            ) : (
              <Icon icon={ArrowUp} size={16} tone="onAccent" />
            )}
            <Typography variant="bodyStrong" tone="onAccent">
              {formatCount(postCount, 'new post')}
            </Typography>
          </View>
        </Touchable>
      </Animated.View>
    </View>
  );
}
