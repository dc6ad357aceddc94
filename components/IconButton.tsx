import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type IconButtonVariant = 'surface' | 'accent' | 'accentMuted' | 'plain';

const VARIANTS: Record<IconButtonVariant, { className?: string; tone: ColorName }> = {
  surface: { className: 'border border-border bg-surface', tone: 'text' },
  accent: { className: 'bg-accent', tone: 'onAccent' },
  accentMuted: { className: 'bg-accent-muted', tone: 'accent' },
  plain: { tone: 'textMuted' },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  loading = false,
  disabled = false,
  className,
}: IconButtonProps): ReactElement {
  const { tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        disabled && 'opacity-40',
        className,
      )}
    >
      {loading ? <Spinner tone={tone} /> : <Icon icon={icon} tone={tone} />}
    </Touchable>
  );
}
