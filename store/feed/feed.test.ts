import { createTestApi } from '../../dev/api/createTestApi';
import { addPostRoutes } from '../../dev/api/postRoutes';
import { buildRatedCoffee } from '../../dev/testing/catalogBuilders';
import { createTestStore } from '../../dev/testing/createTestStore';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { buildPost, buildUserSummary, buildViewerSummary } from '../../dev/testing/postBuilders';
import { waitForState } from '../../dev/testing/waitForState';
import type { Post } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { signOut, startSession } from '../session/thunks';
import { selectAnnouncedPostIds, selectFeedPostIds, selectPost } from './selectors';
import { revealAnnouncedPosts, setPostLiked } from './thunks';

const { blockUser, getCoffee, getFeedPages, getPost, updateMe } = postApi.endpoints;
const firstPost = buildPost({ id: 'first', likeCount: 4 });
const secondPost = buildPost({ id: 'second', author: buildUserSummary({ id: 'user-9' }) });

async function loadFeed(posts: Post[] = [firstPost, secondPost]) {
  const api = createTestApi();
  const server = addPostRoutes(api, { posts });
  api.setResponse('GET /feed', { posts, nextCursor: 'page-2', asOf: '2026-03-10T09:00:00Z' });
  const device = await createTestStore({ api });
  const { store } = device;
  await store.dispatch(getFeedPages.initiate());
  await Promise.all(store.dispatch(postApi.util.getRunningMutationsThunk()));
  return {
    ...device,
    server,
    socket: FakeWebSocket.getLatest(),
    getFeedIds: () => selectFeedPostIds(store.getState()),
    getAnnouncedIds: () => selectAnnouncedPostIds(store.getState()),
    loadNextPage: (pagePosts: Post[]) => {
      api.setResponse('GET /feed', { posts: pagePosts, nextCursor: null });
      return store.dispatch(getFeedPages.initiate(undefined, { direction: 'forward' }));
    },
  };
}

describe('new posts', () => {
  test('a repeated event and an event for a listed post are not counted', async () => {
    const { socket, getAnnouncedIds } = await loadFeed();

    ['new', 'new', 'first'].forEach(postId => socket.emitEvent('post:new', postId));

    expect(getAnnouncedIds()).toEqual(['new']);
  });

  test.each(['post:hidden', 'post:deleted'])('%s corrects the count', async eventType => {
    const { socket, getAnnouncedIds } = await loadFeed();
    socket.emitEvent('post:new', 'new');

    socket.emitEvent(eventType, 'new');

    expect(getAnnouncedIds()).toEqual([]);
  });

  test('more than 50 are revealed in batches, newest first', async () => {
    const { store, api, server, socket, getFeedIds } = await loadFeed([]);
    server.posts = Array.from({ length: 70 }, () => buildPost());
    [...server.posts].reverse().forEach(post => socket.emitEvent('post:new', post.id));

    await store.dispatch(revealAnnouncedPosts());

    expect(getFeedIds()).toEqual(server.posts.map(post => post.id));
    expect(api.listRequests('GET /posts')).toHaveLength(2);
  });

  test('a revealed post is not repeated by a later page', async () => {
    const { store, server, socket, getFeedIds, loadNextPage } = await loadFeed();
    const newPost = buildPost({ id: 'new' });
    server.posts.push(newPost);
    socket.emitEvent('post:new', newPost.id);
    await store.dispatch(revealAnnouncedPosts());

    await loadNextPage([newPost, buildPost({ id: 'older' })]);

    expect(getFeedIds()).toEqual(['new', 'first', 'second', 'older']);
  });

  test('a failed reveal keeps the count', async () => {
    const { store, api, socket, getAnnouncedIds } = await loadFeed();
    socket.emitEvent('post:new', 'new');
    api.failNextRequest('GET /posts');

    await expect(store.dispatch(revealAnnouncedPosts())).rejects.toMatchObject({
      code: 'internal_error',
    });

    expect(getAnnouncedIds()).toEqual(['new']);
  });
});

describe('removed posts', () => {
  test('loading the next page does not bring one back', async () => {
    const { socket, getFeedIds, loadNextPage } = await loadFeed();
    socket.emitEvent('post:hidden', 'first');

    await loadNextPage([buildPost({ id: 'older' })]);

    expect(getFeedIds()).toEqual(['second', 'older']);
  });

  test('a 404 for a post removes it from the feed', async () => {
    const { store, server, getFeedIds } = await loadFeed();
    server.posts = [secondPost];

    await store.dispatch(getPost.initiate({ id: 'first' }));

    expect(getFeedIds()).toEqual(['second']);
  });

  test("blocking removes the user's posts from the feed and from a coffee's posts", async () => {
    const { store, api, getFeedIds } = await loadFeed();
    const coffeePost = buildPost({ author: firstPost.author });
    api.setResponse('GET /coffees/:id', { ...buildRatedCoffee(), recentPosts: [coffeePost] });
    await store.dispatch(getCoffee.initiate({ id: 'coffee-1' }));
    expect(selectPost(store.getState(), coffeePost.id)).toEqual(coffeePost);

    await store.dispatch(blockUser.initiate({ id: firstPost.author.id }));

    expect(getFeedIds()).toEqual(['second']);
    expect(selectPost(store.getState(), coffeePost.id)).toBeUndefined();
  });
});

describe('catch-up', () => {
  const changes = { newPostIds: ['missed'], removedPostIds: ['first'] };

  test('applies the missed changes when the socket becomes ready', async () => {
    const { store, api, socket, getFeedIds, getAnnouncedIds } = await loadFeed();
    api.setResponse('POST /feed/changes', changes);

    socket.emitReady();
    await waitForState(store, () => getAnnouncedIds().length > 0);

    expect([getAnnouncedIds(), getFeedIds()]).toEqual([['missed'], ['second']]);
    expect(api.listRequests('POST /feed/changes')[0]?.body).toEqual({
      since: '2026-03-10T09:00:00Z',
      postIds: ['first', 'second'],
    });
  });

  test('runs on a return to the foreground, even without a socket', async () => {
    const { store, api, platform, getFeedIds, getAnnouncedIds } = await loadFeed();
    platform.appLifecycle.setForeground(false);
    api.setResponse('POST /feed/changes', changes);

    platform.appLifecycle.setForeground(true);
    await waitForState(store, () => getAnnouncedIds().length > 0);

    expect(getFeedIds()).toEqual(['second']);
  });
});

describe('likes', () => {
  test('rapid taps send one request at a time and end in the last choice', async () => {
    const { store, api, server } = await loadFeed();

    await Promise.all(
      [true, false, true, false].map(liked => store.dispatch(setPostLiked('first', liked))),
    );

    expect(api.listRequests('POST /posts/:id/like')).toHaveLength(1);
    expect(api.listRequests('DELETE /posts/:id/like')).toHaveLength(1);
    expect(server.posts[0]).toMatchObject({ liked: false, likeCount: 4 });
  });

  test('a stale response does not undo a like that is in flight', async () => {
    const { store, api } = await loadFeed();
    const releaseLike = api.holdResponses('POST /posts/:id/like');
    api.setResponse('GET /posts/:id', firstPost);
    const likeRequest = store.dispatch(setPostLiked('first', true));

    await store.dispatch(getPost.initiate({ id: 'first' }));

    expect(selectPost(store.getState(), 'first')).toMatchObject({ liked: true, likeCount: 5 });
    releaseLike();
    await likeRequest;
  });
});

test("a profile edit shows on the viewer's own posts only", async () => {
  const { store } = await loadFeed([
    buildPost({ id: 'own', author: buildViewerSummary() }),
    firstPost,
  ]);

  await store.dispatch(updateMe.initiate({ userUpdate: { displayName: 'Robin V.' } }));

  expect(selectPost(store.getState(), 'own')?.author.displayName).toBe('Robin V.');
  expect(selectPost(store.getState(), 'first')).toEqual(firstPost);
});

describe('stored feed', () => {
  test('keeps likes and removals across a restart', async () => {
    const { store, api, platform, socket } = await loadFeed();
    await store.dispatch(setPostLiked('first', true));
    socket.emitEvent('post:hidden', 'second');

    const restartedState = (await createTestStore({ api, platform })).store.getState();

    expect(selectFeedPostIds(restartedState)).toEqual(['first']);
    expect(selectPost(restartedState, 'first')).toMatchObject({ liked: true, likeCount: 5 });
  });

  test('is cleared by sign-out', async () => {
    const { store, api, getFeedIds } = await loadFeed();

    await store.dispatch(signOut());
    await store.dispatch(startSession(api.account.createSession()));

    expect(getFeedIds()).toEqual([]);
  });
});
