import { createEntityAdapter, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Post } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { feedSnapshotLoaded, postsRemoved } from './actions';

const { endpoints } = postApi;
const postsAdapter = createEntityAdapter<Post>();

interface PendingLikes {
  /** By post id, the `liked` value that the user chose and the server has yet to confirm. */
  pendingLikes: Record<string, boolean | undefined>;
}

/**
 * The only copy of each post that the app renders. Every response that holds posts is written here
 * and lists use only their ids, so a like, a new count or a removal reaches every screen at once.
 */
export const postsSlice = createSlice({
  name: 'posts',
  initialState: postsAdapter.getInitialState<PendingLikes>({ pendingLikes: {} }),
  reducers: {
    likeRequested(state, { payload }: PayloadAction<{ postId: string; liked: boolean }>) {
      state.pendingLikes[payload.postId] = payload.liked;
    },
    likeCompleted(state, { payload: postId }: PayloadAction<string>) {
      delete state.pendingLikes[postId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(feedSnapshotLoaded, (state, { payload }) => {
        postsAdapter.setMany(state, payload.posts);
      })
      .addCase(postsRemoved, (state, { payload }) => {
        postsAdapter.removeMany(state, payload);
      })
      .addMatcher(
        isAnyOf(endpoints.getFeedPages.matchFulfilled, endpoints.getUserPostPages.matchFulfilled),
        (state, { payload }) => {
          // Earlier pages come from the cache: they would bring back old counts and removed posts.
          postsAdapter.setMany(state, payload.pages.at(-1)?.posts ?? []);
        },
      )
      .addMatcher(endpoints.listPosts.matchFulfilled, (state, { payload }) => {
        postsAdapter.setMany(state, payload.posts);
      })
      .addMatcher(endpoints.getCoffee.matchFulfilled, (state, { payload }) => {
        postsAdapter.setMany(state, payload.recentPosts);
      })
      .addMatcher(
        isAnyOf(endpoints.getPost.matchFulfilled, endpoints.createPost.matchFulfilled),
        (state, { payload }) => {
          postsAdapter.setOne(state, payload);
        },
      )
      .addMatcher(
        isAnyOf(endpoints.likePost.matchFulfilled, endpoints.unlikePost.matchFulfilled),
        (state, { meta, payload }) => {
          postsAdapter.updateOne(state, { id: meta.arg.originalArgs.id, changes: payload });
        },
      )
      .addMatcher(endpoints.deletePost.matchFulfilled, (state, { meta }) => {
        postsAdapter.removeOne(state, meta.arg.originalArgs.id);
      })
      .addMatcher(endpoints.getPost.matchRejected, (state, { meta, payload }) => {
        if (payload?.code === 'not_found') {
          postsAdapter.removeOne(state, meta.arg.originalArgs.id);
        }
      })
      .addMatcher(endpoints.updateMe.matchFulfilled, (state, { payload: user }) => {
        for (const { author } of Object.values(state.entities)) {
          if (author.id === user.id) {
            author.handle = user.handle ?? author.handle;
            author.displayName = user.displayName ?? author.displayName;
            author.avatarKey = user.avatarKey;
          }
        }
      })
      .addMatcher(endpoints.blockUser.matchFulfilled, (state, { meta }) => {
        const blockedUserId = meta.arg.originalArgs.id;
        postsAdapter.removeMany(
          state,
          state.ids.filter(id => state.entities[id]?.author.id === blockedUserId),
        );
      });
  },
});

export const { likeCompleted, likeRequested } = postsSlice.actions;
