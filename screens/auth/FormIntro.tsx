import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';

interface FormIntroProps {
  title: string;
  className?: string;
  children: string;
}

/** The title and explanation above an account form. */
export function FormIntro({ title, className, children }: FormIntroProps): ReactElement {
  return (
    <View className={clsx('gap-2 pb-3 pt-1', className)}>
      <Typography role="heading" variant="display">
        {title}
      </Typography>
      <Typography tone="textMuted">{children}</Typography>
    </View>
  );
}
