import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

const VARIANT_CLASS_NAMES = {
  surface: 'rounded-card border border-border bg-surface',
  muted: 'rounded-card bg-surface-muted',
  inset: 'rounded-field bg-background',
  inverse: 'rounded-hero bg-inverse',
};

const PADDING_CLASS_NAMES = { medium: 'p-4', small: 'p-2.5', none: 'p-0' };

interface CardProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  padding?: keyof typeof PADDING_CLASS_NAMES;
  onPress?: () => void;
  className?: string;
  'aria-label'?: string;
  children: ReactNode;
}

export function Card({
  variant = 'surface',
  padding = 'medium',
  onPress,
  className,
  ...viewProps
}: CardProps): ReactElement {
  const cardClassName = clsx(VARIANT_CLASS_NAMES[variant], PADDING_CLASS_NAMES[padding], className);
  if (onPress) {
    return <Touchable onPress={() => onPress()} className={cardClassName} {...viewProps} />;
  }
  return <View className={cardClassName} {...viewProps} />;
}
