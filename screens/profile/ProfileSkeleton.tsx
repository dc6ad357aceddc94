import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4 px-gutter">
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-[76px] w-[76px] rounded-full" />
        <View className="gap-2">
          <Skeleton className="h-6 w-36 rounded-badge" />
          <Skeleton className="h-4 w-24 rounded-badge" />
        </View>
      </View>
      <Skeleton className="h-20 rounded-card" />
      <Skeleton className="h-11 rounded-full" />
    </SkeletonGroup>
  );
}
