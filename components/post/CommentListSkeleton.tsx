import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';

const ROW_COUNT = 3;

export function CommentListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2.5">
          <Skeleton className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3 w-28 rounded-full" />
            <Skeleton className="h-3.5 w-5/6 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
