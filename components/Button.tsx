import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'onInverse' | 'onInverseMuted';

const VARIANTS: Record<ButtonVariant, { className: string; tone: ColorName }> = {
  primary: { className: 'border-accent bg-accent', tone: 'onAccent' },
  secondary: { className: 'border-border bg-surface', tone: 'text' },
  onInverse: { className: 'border-on-inverse bg-on-inverse', tone: 'inverse' },
  onInverseMuted: { className: 'border-transparent bg-on-inverse/15', tone: 'onInverse' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  className,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const { tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full border px-4',
        size === 'large' ? 'py-3.5' : 'py-2.5',
        VARIANTS[variant].className,
        disabled && 'opacity-40',
        className,
      )}
    >
      {loading ? <Spinner tone={tone} /> : icon && <Icon icon={icon} size={18} tone={tone} />}
      <Typography
        variant={size === 'large' ? 'button' : 'bodyStrong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}
