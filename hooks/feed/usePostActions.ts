import type { ReportReason } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { setPostLiked } from '../../store/feed/thunks';
import { useAppDispatch } from '../../store/hooks';

const { deleteComment, deletePost, reportComment, reportPost } = postApi.endpoints;

/** The caller awaits the result, so the store need not keep it. */
const UNTRACKED = { track: false };

/** Each action rejects with an ApiError. */
interface PostActions {
  setPostLiked: (postId: string, liked: boolean) => Promise<unknown>;
  deletePost: (postId: string) => Promise<unknown>;
  reportPost: (postId: string, reason: ReportReason) => Promise<unknown>;
  deleteComment: (commentId: string) => Promise<unknown>;
  reportComment: (commentId: string, reason: ReportReason) => Promise<unknown>;
}

export function usePostActions(): PostActions {
  const dispatch = useAppDispatch();
  return {
    setPostLiked: (id, liked) => dispatch(setPostLiked(id, liked)),
    deletePost: id => dispatch(deletePost.initiate({ id }, UNTRACKED)).unwrap(),
    reportPost: (id, reason) =>
      dispatch(reportPost.initiate({ id, newReport: { reason } }, UNTRACKED)).unwrap(),
    deleteComment: id => dispatch(deleteComment.initiate({ id }, UNTRACKED)).unwrap(),
    reportComment: (id, reason) =>
      dispatch(reportComment.initiate({ id, newReport: { reason } }, UNTRACKED)).unwrap(),
  };
}
