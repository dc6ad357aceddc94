import { shallowEqual } from 'react-redux';
import type { ApiError } from '../../services/api/apiError';
import { postApi } from '../../services/api/postApi';
import { feedRefreshed } from '../../store/feed/feedSlice';
import { selectFeedAsOf, selectFeedPostIds, selectFeedRevision } from '../../store/feed/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toPaging, type Paging } from '../api/pagedData';
import { toRemoteData } from '../api/remoteData';

const { getFeedPages } = postApi.endpoints;

export interface Feed extends Paging {
  postIds: string[];
  /** When the posts were read from the server. Null while there are none, not even stored ones. */
  asOf: string | null;
  /** Changes whenever the list should start again from its top. */
  revision: string;
  /** Set when no page has loaded since the app started. Stored posts may still be available. */
  error: ApiError | undefined;
  hasReachedEnd: boolean;
  retry: () => void;
  /** Replaces the list with a newly ranked page one. Rejects with an ApiError. */
  refresh: () => Promise<void>;
}

export function useFeed(): Feed {
  const dispatch = useAppDispatch();
  const isLoaded = getFeedPages.useInfiniteQueryState(undefined).data !== undefined;
  // Once loaded, the list changes its order only at the user's request.
  const query = getFeedPages.useInfiniteQuery(undefined, {
    refetchOnFocus: !isLoaded,
    refetchOnReconnect: !isLoaded,
  });
  const { error, retry } = toRemoteData(query);

  return {
    ...toPaging(query),
    postIds: useAppSelector(selectFeedPostIds, shallowEqual),
    asOf: useAppSelector(selectFeedAsOf),
    revision: useAppSelector(selectFeedRevision),
    error: isLoaded ? undefined : error,
    hasReachedEnd: isLoaded && !query.hasNextPage,
    retry,
    refresh: async () => {
      await query.refetch().unwrap();
      dispatch(feedRefreshed());
    },
  };
}
