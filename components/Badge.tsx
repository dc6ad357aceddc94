import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { Typography } from './Typography';

type BadgeVariant = 'neutral' | 'accent' | 'success' | 'warning' | 'surface';

const VARIANTS: Record<BadgeVariant, { className: string; tone: ColorName }> = {
  neutral: { className: 'bg-surface-muted', tone: 'text' },
  accent: { className: 'bg-accent-muted', tone: 'accent' },
  success: { className: 'bg-success-muted', tone: 'success' },
  warning: { className: 'bg-warning-muted', tone: 'warning' },
  surface: { className: 'bg-surface', tone: 'text' },
};

interface BadgeProps {
  label: string;
  variant?: BadgeVariant;
  icon?: LucideIcon;
}

export function Badge({ label, variant = 'neutral', icon }: BadgeProps): ReactElement {
  const { className, tone } = VARIANTS[variant];
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1', className)}
    >
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <Typography variant="labelStrong" tone={tone} maxFontSizeMultiplier={1.4} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
