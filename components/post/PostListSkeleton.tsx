import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';

interface PostListSkeletonProps {
  postCount?: number;
}

export function PostListSkeleton({ postCount = 3 }: PostListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-24 rounded-full" />
              <Skeleton className="h-3 w-28 rounded-full" />
            </View>
            <Skeleton className="h-6 w-20 rounded-badge" />
          </View>
          <Skeleton className="h-3.5 w-full rounded-full" />
          <Skeleton className="h-3.5 w-2/3 rounded-full" />
          <Skeleton className="h-16 w-full rounded-field" />
          <Skeleton className="h-4 w-28 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
