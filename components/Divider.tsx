import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface DividerProps {
  className?: string;
}

export function Divider({ className }: DividerProps): ReactElement {
  return <View className={clsx('h-px bg-border', className)} />;
}
