import type { NewComment } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { selectRequiredUserId } from '../session/selectors';
import type { AppThunk } from '../types';
import { postsRemoved } from './actions';
import { likeCompleted, likeRequested } from './postsSlice';
import { selectAnnouncedPostIds, selectPendingLike, selectServerPost } from './selectors';

/** The limit of `GET /posts`. */
const MAX_LISTED_POST_COUNT = 50;

const { endpoints } = postApi;

/**
 * Shows `liked` at once and rolls it back if the request fails. A post has one request in flight at
 * a time, so that rapid taps cannot reach the server out of order.
 */
export function setPostLiked(postId: string, liked: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isRequestInFlight = selectPendingLike(getState(), postId) !== undefined;
    dispatch(likeRequested({ postId, liked }));
    if (isRequestInFlight) {
      return;
    }

    async function sendLike(sentValue: boolean): Promise<void> {
      const endpoint = sentValue ? endpoints.likePost : endpoints.unlikePost;
      await dispatch(endpoint.initiate({ id: postId }, { track: false })).unwrap();
      if (selectPendingLike(getState(), postId) === !sentValue) {
        await sendLike(!sentValue);
      }
    }

    try {
      await sendLike(liked);
    } finally {
      dispatch(likeCompleted(postId));
    }
  };
}

/** Fetches the posts that the pill counts. Each batch is prepended, so the oldest goes first. */
export function revealAnnouncedPosts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const remainingIds = [...selectAnnouncedPostIds(getState())];
    while (remainingIds.length > 0) {
      const ids = remainingIds.splice(-MAX_LISTED_POST_COUNT);
      await dispatch(
        endpoints.listPosts.initiate({ ids }, { subscribe: false, forceRefetch: true }),
      ).unwrap();
    }
  };
}

/** Removes posts from every list, then reloads the views in which an author sees hidden posts. */
export function removePosts(postIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const userId = selectRequiredUserId(getState());
    const ownPostIds = postIds.filter(id => selectServerPost(getState(), id)?.author.id === userId);
    dispatch(postsRemoved(postIds));
    if (ownPostIds.length > 0) {
      dispatch(
        postApi.util.invalidateTags([
          { type: 'UserPosts', id: userId },
          ...ownPostIds.map(id => ({ type: 'Post' as const, id })),
        ]),
      );
    }
  };
}

/** Sends a comment and appends it to the loaded pages of its thread. */
export function addComment(postId: string, newComment: NewComment): AppThunk<Promise<void>> {
  return async dispatch => {
    const comment = await dispatch(
      endpoints.createComment.initiate({ id: postId, newComment }, { track: false }),
    ).unwrap();
    dispatch(
      postApi.util.updateQueryData('getCommentPages', postId, ({ pages }) => {
        pages.at(-1)?.comments.push(comment);
      }),
    );
  };
}
