import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

const variantClassNames = {
  surface: 'rounded-card border border-border bg-surface',
  muted: 'rounded-card bg-surface-muted',
  inset: 'rounded-field bg-background',
  inverse: 'rounded-hero bg-inverse',
};

const paddingClassNames = { medium: 'p-4', small: 'p-2.5', none: 'p-0' };

interface CardProps {
  variant?: keyof typeof variantClassNames;
  padding?: keyof typeof paddingClassNames;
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
  const cardClassName = clsx(variantClassNames[variant], paddingClassNames[padding], className);
  if (onPress) {
    return <Touchable onPress={() => onPress()} className={cardClassName} {...viewProps} />;
  }
  return <View className={cardClassName} {...viewProps} />;
}
