import { createSelector } from '@reduxjs/toolkit';
import type { DraftAttachment, PostDraft } from '../../domain/feed/postDraft';
import { generatedApi, type Post } from '../../services/api/generated';
import type { FeedSnapshot } from '../../services/persistence/feedStorage';
import { selectBagById, selectBrewById } from '../records/selectors';
import type { RootState } from '../types';

const SNAPSHOT_POST_COUNT = 50;

/** Returns the post as the server last reported it. */
export function selectServerPost(state: RootState, postId: string): Post | undefined {
  return state.posts.entities[postId];
}

export function selectPendingLike(state: RootState, postId: string): boolean | undefined {
  return state.posts.pendingLikes[postId];
}

/** Returns the post with the viewer's unconfirmed like or unlike applied. */
export const selectPost = createSelector([selectServerPost, selectPendingLike], (post, liked) => {
  if (post === undefined || liked === undefined || liked === post.liked) {
    return post;
  }
  return { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) };
});

const selectFeedPosts = createSelector(
  [
    (state: RootState) => state.feed.prependedIds,
    (state: RootState) => state.feed.pagedIds,
    (state: RootState) => state.posts.entities,
  ],
  (prependedIds, pagedIds, postsById) =>
    [...new Set([...prependedIds, ...pagedIds])]
      .flatMap(postId => postsById[postId] ?? [])
      .filter(post => post.status === 'visible'),
);

export const selectFeedPostIds = createSelector([selectFeedPosts], posts =>
  posts.map(post => post.id),
);

export function selectAnnouncedPostIds(state: RootState): string[] {
  return state.feed.announcedIds;
}

export function selectFeedAsOf(state: RootState): string | null {
  return state.feed.asOf;
}

/** Changes when page one is replaced or posts are prepended, but not when paging or on removal. */
export function selectFeedRevision({ feed }: RootState): string {
  return `${feed.asOf}/${feed.prependedIds.length}`;
}

export const selectFeedSnapshot = createSelector(
  [selectFeedAsOf, selectFeedPosts],
  (asOf, posts): FeedSnapshot | null =>
    asOf === null ? null : { asOf, posts: posts.slice(0, SNAPSHOT_POST_COUNT) },
);

/** Returns every post that the app believes to be visible, those of the feed first. */
export function selectVisiblePostIds(state: RootState): string[] {
  const visiblePosts = Object.values(state.posts.entities).filter(
    post => post.status === 'visible',
  );
  return [
    ...new Set([
      ...selectAnnouncedPostIds(state),
      ...selectFeedPostIds(state),
      ...visiblePosts.map(post => post.id),
    ]),
  ];
}

/** Returns the records that the draft's type attaches. Either may have been deleted since. */
export function selectDraftAttachment(state: RootState, draft: PostDraft): DraftAttachment {
  if (draft.type === 'experience') {
    const brew = draft.brewId === null ? undefined : selectBrewById(state, draft.brewId);
    return { brew, bag: brew && selectBagById(state, brew.bagId) };
  }
  if (draft.bagId !== null) {
    return { bag: selectBagById(state, draft.bagId) };
  }
  if (draft.coffeeId !== null) {
    // The Coffee page below Compose keeps this response cached.
    const selectCoffeeQuery = generatedApi.endpoints.getCoffee.select({ id: draft.coffeeId });
    return { catalogCoffee: selectCoffeeQuery(state).data };
  }
  return {};
}
