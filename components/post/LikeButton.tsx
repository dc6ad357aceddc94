import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { formatInteger } from '../../domain/values/numbers';
import { formatCount } from '../../domain/values/text';
import { usePlatform } from '../../platform/PlatformProvider';
import { durationsMs } from '../../theme/motion';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const PEAK_SCALE = 1.35;
const TIMING = { duration: durationsMs.short };

interface LikeButtonProps {
  liked: boolean;
  likeCount: number;
  onPress: () => void;
}

export function LikeButton({ liked, likeCount, onPress }: LikeButtonProps): ReactElement {
  const { haptics } = usePlatform();
  const scale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const tone = liked ? 'accent' : 'textMuted';

  function handlePress(): void {
    if (!liked) {
      haptics.playEffect('impact');
      scale.set(withSequence(withTiming(PEAK_SCALE, TIMING), withTiming(1, TIMING)));
    }
    onPress();
  }

  return (
    <Touchable
      aria-label={`${liked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      className="flex-row items-center gap-1.5 px-2.5"
      onPress={handlePress}
    >
      <Animated.View style={iconStyle}>
        <Icon icon={Heart} tone={tone} filled={liked} />
      </Animated.View>
      <Typography variant="bodyStrong" tone={tone}>
        {formatInteger(likeCount)}
      </Typography>
    </Touchable>
  );
}
