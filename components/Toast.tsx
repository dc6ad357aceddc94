import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { shadows } from '../theme/layout';
import { durationsMs } from '../theme/motion';
import { DarkScope } from './DarkScope';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import type { ToastOptions } from './ToastContext';
import { Typography } from './Typography';

const DEFAULT_DURATION_MS = 5000;

const VARIANT_ICONS = {
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'warning' },
} as const;

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({
  message,
  variant = 'success',
  actions = [],
  durationMs = DEFAULT_DURATION_MS,
  onDismiss,
}: ToastProps): ReactElement {
  const remainingPercent = useSharedValue(100);
  const countdownStyle = useAnimatedStyle(() => ({ width: `${remainingPercent.get()}%` }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    remainingPercent.set(withTiming(0, { duration: durationMs, easing: Easing.linear }));
    const timeoutId = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs, message, onDismiss, remainingPercent]);

  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.short)}>
      <View role="status" className="rounded-card bg-inverse" style={shadows.floating}>
        <DarkScope className="min-h-[54px] flex-row items-center gap-2.5 overflow-hidden rounded-card px-4">
          <Icon {...VARIANT_ICONS[variant]} />
          <Typography variant="bodyStrong" tone="onInverse" className="flex-1 py-3">
            {message}
          </Typography>
          {actions.map(({ label, onPress }) => (
            <TextButton
              key={label}
              label={label}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            />
          ))}
          {actions.length > 0 && (
            <View className="absolute inset-x-0 bottom-0">
              <Animated.View style={countdownStyle}>
                <View className="h-[3px] bg-accent" />
              </Animated.View>
            </View>
          )}
        </DarkScope>
      </View>
    </Animated.View>
  );
}
