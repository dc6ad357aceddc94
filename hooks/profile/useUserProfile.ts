import { discoveryApi } from '../../services/api/discoveryApi';
import type { PublicBrew, UserProfile } from '../../services/api/generated';
import { toPaging, type Paging } from '../api/pagedData';
import { toRemoteData, type RefreshableData } from '../api/remoteData';

const { getUserBrewPages, getUserProfile } = discoveryApi.endpoints;

export function useUserProfile(id: string): RefreshableData<UserProfile> {
  return toRemoteData(getUserProfile.useQuery({ id }, { refetchOnMountOrArgChange: true }));
}

/** Returns a user's public brews, newest first. */
export function useUserBrews(userId: string): RefreshableData<PublicBrew[]> & Paging {
  const query = getUserBrewPages.useInfiniteQuery(userId, { refetchOnMountOrArgChange: true });
  const { data, ...request } = toRemoteData(query);
  return { ...toPaging(query), ...request, data: data?.pages.flatMap(page => page.brews) };
}
