import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowWindow } from '../theme/useWindowSize';
import { Typography } from './Typography';

interface LargeTitleProps {
  title: string;
  actions?: ReactNode;
}

/** Header of a tab's root screen. */
export function LargeTitle({ title, actions }: LargeTitleProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="min-h-16 flex-row items-center px-gutter pb-3 pt-2">
      <Typography
        role="heading"
        variant={isNarrow ? 'figure' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </Typography>
      <View className="flex-row gap-2">{actions}</View>
    </View>
  );
}
