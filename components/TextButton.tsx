import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabeledAction {
  size?: 'medium' | 'small';
  tone?: ColorName;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function TextButton({
  label,
  onPress,
  size = 'medium',
  tone = 'accent',
  disabled = false,
  className,
  'aria-label': ariaLabel,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={ariaLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('items-center justify-center', className)}
    >
      <Typography
        variant={size === 'medium' ? 'bodyStrong' : 'captionStrong'}
        tone={disabled ? 'textMuted' : tone}
      >
        {label}
      </Typography>
    </Touchable>
  );
}
