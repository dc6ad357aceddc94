import type { ReactElement } from 'react';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { Skeleton } from '../../components/Skeleton';

/** A CatalogBanner and its list, while they load. */
export function CatalogSkeleton(): ReactElement {
  return <CoffeeListSkeleton header={<Skeleton className="mb-9 h-60 rounded-hero" />} />;
}
