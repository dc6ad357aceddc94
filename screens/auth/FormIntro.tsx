import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroTitle } from '../../components/HeroTitle';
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
      <HeroTitle title={title} />
      <Typography tone="textMuted">{children}</Typography>
    </View>
  );
}
