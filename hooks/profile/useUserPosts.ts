import { postApi } from '../../services/api/postApi';
import { toPaging, type Paging } from '../api/pagedData';
import { toRemoteData, type RefreshableData } from '../api/remoteData';
import { useReadablePostIds } from '../feed/useReadablePostIds';

/** Returns the ids of a user's posts, newest first. */
export function useUserPosts(userId: string): RefreshableData<string[]> & Paging {
  const query = postApi.endpoints.getUserPostPages.useInfiniteQuery(userId, {
    refetchOnMountOrArgChange: true,
    // A refetch drops the later pages, and with them the reader's scroll position.
    refetchOnFocus: false,
  });
  const { data, ...request } = toRemoteData(query);
  const postIds = useReadablePostIds(data?.pages.flatMap(page => page.posts));
  return { ...toPaging(query), ...request, data: data && postIds };
}
