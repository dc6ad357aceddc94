import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../theme/useWindowSize';
import { Icon } from './Icon';
import { Typography } from './Typography';

const ICON_VARIANTS = {
  neutral: { className: 'bg-surface-muted', tone: 'textMuted' },
  accent: { className: 'bg-accent-muted', tone: 'accent' },
  success: { className: 'bg-success-muted', tone: 'success' },
} as const;

export type EmptyIconVariant = keyof typeof ICON_VARIANTS;

interface EmptyViewProps {
  icon?: LucideIcon;
  iconVariant?: EmptyIconVariant;
  illustration?: ReactNode;
  title: string;
  message?: ReactNode;
  /** Takes only the height it needs, for use above other content. */
  compact?: boolean;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  iconVariant = 'neutral',
  illustration,
  title,
  message,
  compact = false,
  children,
}: EmptyViewProps): ReactElement {
  const isShort = useIsShortWindow();
  const hasSmallIcon = compact || isShort;
  return (
    <View
      className={clsx(
        'items-center justify-center',
        compact ? 'gap-2' : 'grow gap-5',
        hasSmallIcon ? 'py-4' : 'py-8',
      )}
    >
      {illustration}
      {icon && (
        <View
          className={clsx(
            'rounded-full',
            hasSmallIcon ? 'p-[18px]' : 'p-9',
            ICON_VARIANTS[iconVariant].className,
          )}
        >
          <Icon icon={icon} size={hasSmallIcon ? 28 : 52} tone={ICON_VARIANTS[iconVariant].tone} />
        </View>
      )}
      <View className="w-full max-w-[310px] gap-2">
        <Typography role="heading" variant="title" className="text-center">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography tone="textMuted" className="text-center">
            {message}
          </Typography>
        )}
      </View>
      {children ? <View className="w-full max-w-[310px] gap-3">{children}</View> : null}
    </View>
  );
}
