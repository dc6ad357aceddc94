import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as postCardModule from '../../components/post/PostCard';
import { createTestApi } from '../../dev/api/createTestApi';
import { addPostRoutes } from '../../dev/api/postRoutes';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { buildPost, buildPublicBrew, buildUserSummary } from '../../dev/testing/postBuilders';
import { renderApp } from '../../dev/testing/renderApp';

const route = { name: 'MainTabs', params: { screen: 'Feed' } } as const;
const experience = buildPost({
  text: 'Text of the experience',
  brew: buildPublicBrew(),
  likeCount: 24,
});
const discussion = buildPost({
  text: 'Text of the discussion',
  author: buildUserSummary({ id: 'user-3', handle: 'flat_burr', displayName: 'Flat Burr' }),
});
const newPost = buildPost({ text: 'Text of the new post' });

async function renderFeed(posts = [experience, discussion]) {
  const api = createTestApi();
  const server = addPostRoutes(api, { posts });
  const app = await renderApp({ api, route });
  await screen.findByTestId('feed-list');
  return { ...app, server };
}

function getPostTexts() {
  return screen.queryAllByText(/^Text of/).map(text => text.props.children);
}

function emitEvent(type: string, postId: string) {
  return act(async () => FakeWebSocket.getLatest().emitEvent(type, postId));
}

describe('list', () => {
  test("shows posts in the server's order, with their type and recipe", async () => {
    await renderFeed();

    expect(getPostTexts()).toEqual([experience.text, discussion.text]);
    expect(screen.getByText('Experience')).toBeVisible();
    expect(screen.getByText('Pour over · 1:16.7 · 94 °C')).toBeVisible();
  });

  test('invites the first post when empty', async () => {
    await renderFeed([]);

    expect(screen.getByText('Be the first to post')).toBeVisible();
  });

  test('offers Retry after a failed load', async () => {
    const api = createTestApi();
    addPostRoutes(api, { posts: [discussion] });
    api.failNextRequest('GET /feed');
    const { user } = await renderApp({ api, route });

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(discussion.text)).toBeVisible();
  });

  test('loads the next page at the end of the list', async () => {
    const api = createTestApi();
    const asOf = new Date().toISOString();
    api.setHandler('GET /feed', ({ query }) =>
      query.cursor === 'page-2'
        ? { posts: [discussion], nextCursor: null, asOf }
        : { posts: [experience], nextCursor: 'page-2', asOf },
    );
    await renderApp({ api, route });

    fireEvent(await screen.findByTestId('feed-list'), 'endReached');

    await waitFor(() => expect(getPostTexts()).toEqual([experience.text, discussion.text]));
  });

  test('pull to refresh shows the new ranking', async () => {
    const { server } = await renderFeed();
    server.posts.reverse();
    jest.setSystemTime(Date.now() + 1000);

    await act(async () => screen.getByTestId('feed-list').props.refreshControl.props.onRefresh());

    await waitFor(() => expect(getPostTexts()).toEqual([discussion.text, experience.text]));
  });

  test('a reconnect does not reload the list', async () => {
    const { api, platform } = await renderFeed();
    await act(async () => platform.networkStatus.setOnline(false));
    api.setResponse('POST /feed/changes', { newPostIds: [newPost.id], removedPostIds: [] });

    await act(async () => platform.networkStatus.setOnline(true));

    await screen.findByRole('button', { name: '1 new post' });
    expect(api.listRequests('GET /feed')).toHaveLength(1);
  });
});

describe('live updates', () => {
  test('new posts are counted without changing the list', async () => {
    await renderFeed();

    await emitEvent('post:new', 'post-a');
    await emitEvent('post:new', 'post-b');

    expect(screen.getByRole('button', { name: '2 new posts' })).toBeOnTheScreen();
    expect(getPostTexts()).toEqual([experience.text, discussion.text]);
  });

  test('the pill prepends a new post, however low it ranks', async () => {
    const { user, server } = await renderFeed();
    server.posts.push(newPost);
    await emitEvent('post:new', newPost.id);

    await user.press(screen.getByRole('button', { name: '1 new post' }));

    await waitFor(() =>
      expect(getPostTexts()).toEqual([newPost.text, experience.text, discussion.text]),
    );
    expect(screen.queryByText('1 new post')).toBeNull();
  });

  test('a hidden post leaves the list', async () => {
    await renderFeed();

    await emitEvent('post:hidden', experience.id);

    expect(getPostTexts()).toEqual([discussion.text]);
  });
});

describe('likes', () => {
  test('a like shows before the response and rolls back when it fails', async () => {
    const { user, api } = await renderFeed();
    const releaseResponse = api.holdResponses('POST /posts/:id/like');
    api.failNextRequest('POST /posts/:id/like');

    await user.press(screen.getByRole('button', { name: 'Like, 24 likes' }));
    expect(screen.getByRole('button', { name: 'Unlike, 25 likes' })).toBeVisible();
    releaseResponse();

    expect(await screen.findByRole('button', { name: 'Like, 24 likes' })).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a like re-renders only its row', async () => {
    const renderSpy = jest.spyOn(postCardModule, 'PostCard');
    const { user, api } = await renderFeed();
    api.setResponse('POST /posts/:id/like', { liked: true, likeCount: 30 });
    renderSpy.mockClear();

    await user.press(screen.getByRole('button', { name: 'Like, 24 likes' }));
    await screen.findByRole('button', { name: 'Unlike, 30 likes' });

    const renderedIds = new Set(renderSpy.mock.calls.map(([props]) => props.post.id));
    expect(renderedIds).toEqual(new Set([experience.id]));
  });
});

describe('offline', () => {
  test('shows the stored posts under the banner after a restart', async () => {
    const { api, platform } = await renderFeed();
    await screen.unmountAsync();
    platform.networkStatus.setOnline(false);

    await renderApp({ api, platform, route });

    expect(await screen.findByText('Offline')).toBeVisible();
    expect(getPostTexts()).toEqual([experience.text, discussion.text]);
  });

  test('with no stored posts, loads them when the connection returns', async () => {
    const api = createTestApi();
    addPostRoutes(api, { posts: [discussion] });
    const { platform } = await renderApp({
      api,
      route,
      platform: createTestPlatform({ isOnline: false }),
    });
    await screen.findByRole('heading', { name: "You're offline" });

    await act(async () => platform.networkStatus.setOnline(true));

    expect(await screen.findByText(discussion.text)).toBeVisible();
  });

  test('refuses a like', async () => {
    const { user, platform } = await renderFeed();
    await act(async () => platform.networkStatus.setOnline(false));

    await user.press(screen.getByRole('button', { name: 'Like, 24 likes' }));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Like, 24 likes' })).toBeVisible();
  });
});

describe('post menu', () => {
  test('reports a post with the chosen reason', async () => {
    const { user, api } = await renderFeed([discussion]);

    await user.press(screen.getByRole('button', { name: 'Post options' }));
    await user.press(await screen.findByRole('button', { name: 'Report post' }));
    await user.press(await screen.findByRole('button', { name: /^Not about coffee/ }));

    await screen.findByText('Thanks. A curator will take a look.');
    expect(api.listRequests('POST /posts/:id/report')).toMatchObject([
      { params: { id: discussion.id }, body: { reason: 'off_topic' } },
    ]);
  });

  test('blocking an author removes their post', async () => {
    const { user } = await renderFeed([discussion]);

    await user.press(screen.getByRole('button', { name: 'Post options' }));
    await user.press(await screen.findByRole('button', { name: 'Block @flat_burr' }));
    await user.press(await screen.findByRole('button', { name: 'Block' }));

    await screen.findByText('Blocked @flat_burr');
    await waitFor(() => expect(getPostTexts()).toEqual([]));
  });
});
