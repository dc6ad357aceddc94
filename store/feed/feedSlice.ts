import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { postApi } from '../../services/api/postApi';
import { feedSnapshotLoaded, postsRemoved } from './actions';

const { endpoints } = postApi;

interface FeedState {
  /** The server time at which page one was read. Null until a feed is loaded. */
  asOf: string | null;
  /** The posts of the loaded pages, in the server's order. */
  pagedIds: string[];
  /** The viewer's own new posts and those revealed by the pill. They precede the pages. */
  prependedIds: string[];
  /** New posts that the pill counts, newest first. */
  announcedIds: string[];
}

const initialState: FeedState = { asOf: null, pagedIds: [], prependedIds: [], announcedIds: [] };

function excludeIds(ids: string[], excludedIds: string[]): string[] {
  return ids.filter(id => !excludedIds.includes(id));
}

/** The order of the feed. postsSlice holds the posts. */
export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    postsAnnounced(state, { payload: postIds }: PayloadAction<string[]>) {
      const knownIds = [...state.announcedIds, ...state.prependedIds, ...state.pagedIds];
      state.announcedIds.unshift(...excludeIds(postIds, knownIds));
    },
    feedRefreshed(state) {
      state.prependedIds = [];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(feedSnapshotLoaded, (state, { payload }) => {
        state.asOf = payload.asOf;
        state.pagedIds = payload.posts.map(post => post.id);
      })
      .addCase(postsRemoved, (state, { payload: postIds }) => {
        state.announcedIds = excludeIds(state.announcedIds, postIds);
      })
      .addMatcher(endpoints.getFeedPages.matchFulfilled, (state, { payload: { pages } }) => {
        state.pagedIds = pages.flatMap(page => page.posts.map(post => post.id));
        const [firstPage] = pages;
        if (firstPage && pages.length === 1) {
          state.asOf = firstPage.asOf;
          // The catch-up that follows announces the posts created after `asOf` again.
          state.announcedIds = [];
        }
      })
      .addMatcher(endpoints.listPosts.matchFulfilled, (state, { meta, payload }) => {
        state.prependedIds.unshift(...payload.posts.map(post => post.id));
        state.announcedIds = excludeIds(state.announcedIds, meta.arg.originalArgs.ids);
      })
      .addMatcher(endpoints.createPost.matchFulfilled, (state, { payload }) => {
        state.prependedIds.unshift(payload.id);
      });
  },
});

export const { feedRefreshed, postsAnnounced } = feedSlice.actions;
