import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SkeletonProps {
  /** Sets the size and the corner radius. */
  className: string;
}

/** One placeholder block of a SkeletonGroup. */
export function Skeleton({ className }: SkeletonProps): ReactElement {
  return <View className={clsx('bg-border/70', className)} />;
}
