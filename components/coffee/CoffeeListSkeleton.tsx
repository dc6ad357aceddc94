import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';

interface CoffeeListSkeletonProps {
  rowCount?: number;
  /** Skeleton blocks above and below the rows. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function CoffeeListSkeleton({
  rowCount = 5,
  header,
  footer,
}: CoffeeListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {header}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-14 w-14 rounded-field" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
          <Skeleton className="h-3 w-14 rounded-full" />
        </View>
      ))}
      {footer}
    </SkeletonGroup>
  );
}
