import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useVoiceOverAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon icon={CircleAlert} size={16} tone="accent" />
      </View>
      <Typography variant="caption" tone="accent" className="shrink">
        {message}
      </Typography>
    </View>
  );
}
