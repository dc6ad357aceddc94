import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { TextButton, type LabeledAction } from './TextButton';
import { Typography } from './Typography';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

type NoticeVariant = 'warning' | 'error' | 'success' | 'neutral';

const VARIANTS: Record<NoticeVariant, { className: string; tone: ColorName; icon: LucideIcon }> = {
  warning: { className: 'bg-warning-muted', tone: 'warning', icon: CircleAlert },
  error: { className: 'bg-accent-muted', tone: 'accent', icon: CircleAlert },
  success: { className: 'bg-success-muted', tone: 'success', icon: CircleCheck },
  neutral: { className: 'bg-surface-muted', tone: 'textMuted', icon: Info },
};

interface NoticeProps {
  variant?: NoticeVariant;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: LabeledAction;
  className?: string;
}

export function Notice({
  variant = 'warning',
  icon = VARIANTS[variant].icon,
  title,
  message,
  action,
  className,
}: NoticeProps): ReactElement {
  const { tone } = VARIANTS[variant];
  const needsResponse = variant === 'error' || action !== undefined;
  useVoiceOverAnnouncement(needsResponse ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-field px-3.5',
        VARIANTS[variant].className,
        className,
      )}
    >
      <Icon icon={icon} size={16} tone={tone} />
      <View
        accessible
        role={variant === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-1 flex-row flex-wrap gap-x-2 py-2.5"
      >
        {title !== undefined && (
          <Typography variant="captionStrong" tone={tone}>
            {title}
          </Typography>
        )}
        {message !== undefined && (
          <Typography variant="caption" tone={tone}>
            {message}
          </Typography>
        )}
      </View>
      {action && <TextButton {...action} size="small" tone="text" />}
    </View>
  );
}
