import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { ImportHeading } from './ImportHeading';

export function ImportSkeleton(): ReactElement {
  return (
    <>
      <ImportHeading title="Reading your file" />
      <SkeletonGroup className="gap-3">
        <Skeleton className="h-20 rounded-card" />
        <Skeleton className="h-32 rounded-card" />
      </SkeletonGroup>
    </>
  );
}
