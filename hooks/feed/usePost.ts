import { createApiError } from '../../services/api/apiError';
import type { Post } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { selectPost } from '../../store/feed/selectors';
import { useAppSelector } from '../../store/hooks';
import { toRemoteData, type RemoteData } from '../api/remoteData';

const REMOVED_POST_ERROR = createApiError('not_found', 'the post was removed after it loaded');

/** Returns a post that some list or screen has loaded. It sends no request. */
export function usePost(postId: string | undefined): Post | undefined {
  return useAppSelector(state => (postId === undefined ? undefined : selectPost(state, postId)));
}

/** Returns a loaded post at once, and loads or refreshes it. */
export function useRemotePost(postId: string): RemoteData<Post> {
  const query = postApi.endpoints.getPost.useQuery(
    { id: postId },
    { refetchOnMountOrArgChange: true },
  );
  const post = usePost(postId);
  const { error, retry } = toRemoteData(query);
  const isRemoved = post === undefined && query.isSuccess && !query.isFetching;
  return { data: post, error: isRemoved ? REMOVED_POST_ERROR : error, retry };
}
