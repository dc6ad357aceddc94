import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton, type LabeledAction } from './TextButton';
import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  variant?: 'overline' | 'title';
  action?: LabeledAction;
  className?: string;
}

export function SectionTitle({
  title,
  variant = 'overline',
  action,
  className,
}: SectionTitleProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3', className)}>
      <Typography
        role="heading"
        variant={variant}
        tone={variant === 'overline' ? 'textMuted' : 'text'}
        className="shrink"
      >
        {title}
      </Typography>
      {action && <TextButton {...action} size="small" className="-my-2" />}
    </View>
  );
}
