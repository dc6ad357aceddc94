import { useMemo } from 'react';
import { deduplicateBy } from '../../domain/values/deduplicateBy';
import type { Comment, CommentPage } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { useAppDispatch } from '../../store/hooks';
import { toPaging, type Paging } from '../api/pagedData';
import { toRemoteData, type RemoteData } from '../api/remoteData';

/** A comment that the viewer added before reaching the last page also arrives with that page. */
function mergeCommentPages(pages: CommentPage[]): Comment[] {
  const comments = pages.flatMap(page => page.comments);
  return deduplicateBy(comments, comment => comment.id).sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

interface Comments extends RemoteData<Comment[]>, Paging {
  /** Reloads the comments and the post's counts. Rejects with an ApiError. */
  refresh: () => Promise<void>;
}

/** Returns a post's comments, oldest first. */
export function useComments(postId: string): Comments {
  const dispatch = useAppDispatch();
  const query = postApi.endpoints.getCommentPages.useInfiniteQuery(postId, {
    refetchOnMountOrArgChange: true,
  });
  const { data, error, retry } = toRemoteData(query);
  const comments = useMemo(() => data && mergeCommentPages(data.pages), [data]);

  async function refreshThread(): Promise<void> {
    dispatch(postApi.util.invalidateTags([{ type: 'Post', id: postId }]));
    await query.refetch().unwrap();
  }

  return { ...toPaging(query), data: comments, error, retry, refresh: refreshThread };
}
