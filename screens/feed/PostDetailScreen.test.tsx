import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { addPostRoutes } from '../../dev/api/postRoutes';
import { buildBrew } from '../../dev/testing/builders';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import {
  buildComment,
  buildPost,
  buildPublicBrew,
  buildViewerSummary,
} from '../../dev/testing/postBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../dev/testing/renderApp';
import type { Comment, Post } from '../../services/api/generated';
import { selectBrewById } from '../../store/records/selectors';

async function renderPost(
  post: Post,
  { comments, ...options }: RenderAppOptions & { comments?: Comment[] } = {},
) {
  const api = createTestApi();
  const server = addPostRoutes(api, { posts: [post], comments });
  const app = await renderApp({
    api,
    route: { name: 'PostDetail', params: { postId: post.id } },
    ...options,
  });
  await screen.findByText(post.text);
  return { ...app, server };
}

async function sendComment(user: RenderedApp['user'], text: string) {
  await user.paste(await screen.findByLabelText('Comment'), text);
  await user.press(screen.getByRole('button', { name: 'Send comment' }));
}

describe('post', () => {
  test('a like and a comment show in the feed after going back', async () => {
    const post = buildPost();
    const { user } = await renderPost(post, {
      route: { name: 'MainTabs', params: { screen: 'Feed' } },
    });
    await user.press(screen.getByText(post.text));
    await sendComment(user, 'A hand grinder.');
    await user.press(screen.getByRole('button', { name: 'Like, 0 likes' }));

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('heading', { name: 'Feed' })).toBeVisible();
    expect(await screen.findByRole('button', { name: '1 comment' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  });

  test('"Try this recipe" opens New brew with the coffee and the recipe', async () => {
    const { user } = await renderPost(buildPost({ brew: buildPublicBrew({ doseG: 16.5 }) }));

    await user.press(screen.getByRole('button', { name: 'Try this recipe' }));

    expect(await screen.findByDisplayValue('16.5')).toBeVisible();
    expect(screen.getByText('Gatomboya AA')).toBeVisible();
  });

  test('says that a post is no longer available when it is deleted while open', async () => {
    const post = buildPost();
    await renderPost(post);

    await act(async () => FakeWebSocket.getLatest().emitEvent('post:deleted', post.id));

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  test('tells the author when reports hide their post', async () => {
    const post = buildPost({ author: buildViewerSummary() });
    const { server } = await renderPost(post);
    server.posts = [{ ...post, status: 'hidden', hiddenReason: 'under_review' }];

    await act(async () => FakeWebSocket.getLatest().emitEvent('post:hidden', post.id));

    expect(await screen.findByText('Under review')).toBeVisible();
    expect(screen.queryByLabelText('Comment')).toBeNull();
  });

  test('the author can neither report the post nor block themselves', async () => {
    const { user } = await renderPost(buildPost({ author: buildViewerSummary() }));

    await user.press(screen.getByRole('button', { name: 'Post options' }));

    await screen.findByRole('button', { name: 'Delete post' });
    expect(screen.queryByRole('button', { name: /Report|Block/ })).toBeNull();
  });
});

describe('deleting an experience', () => {
  const brew = buildBrew({ visibility: 'public' });
  const post = buildPost({ author: buildViewerSummary(), brew: buildPublicBrew({ id: brew.id }) });

  async function deletePost(
    { user }: RenderedApp,
    { shouldMakePrivate }: { shouldMakePrivate: boolean },
  ) {
    await user.press(screen.getByRole('button', { name: 'Post options' }));
    await user.press(await screen.findByRole('button', { name: 'Delete post' }));
    const toggle = await screen.findByRole('switch', { name: 'Make the brew private too' });
    if (shouldMakePrivate) {
      await user.press(toggle);
    }
    await user.press(screen.getByRole('button', { name: 'Delete' }));
    await screen.findByText('Post deleted');
  }

  test.each([
    { shouldMakePrivate: true, expected: 'private' },
    { shouldMakePrivate: false, expected: 'public' },
  ])('can leave its brew $expected', async ({ shouldMakePrivate, expected }) => {
    const app = await renderPost(post, { brews: [brew] });

    await deletePost(app, { shouldMakePrivate });

    expect(app.server.posts).toEqual([]);
    expect(selectBrewById(app.store.getState(), brew.id)?.visibility).toBe(expected);
  });

  test('makes a brew private that another device shared after the last pull', async () => {
    const app = await renderPost(post, { brews: [buildBrew({ id: brew.id })] });
    app.api.logbook.saveBrew(brew);

    await deletePost(app, { shouldMakePrivate: true });

    await waitFor(() =>
      expect(app.api.logbook.brews.rows.get(brew.id)?.visibility).toBe('private'),
    );
  });
});

describe('comments', () => {
  test('a sent comment joins the thread and clears the field', async () => {
    const { user } = await renderPost(buildPost());

    await sendComment(user, ' A hand grinder. ');

    expect(await screen.findByText('A hand grinder.')).toBeVisible();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  test('a comment of 501 characters cannot be sent', async () => {
    const { user } = await renderPost(buildPost());

    await user.paste(screen.getByLabelText('Comment'), 'a'.repeat(501));

    expect(screen.getByText('501 / 500')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  test('keeps the text while offline', async () => {
    const { user, platform } = await renderPost(buildPost());
    await screen.findByText('No comments yet');
    await act(async () => platform.networkStatus.setOnline(false));

    await sendComment(user, 'A hand grinder.');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('A hand grinder.');
  });

  test('sending again removes the earlier failure', async () => {
    const { user, api } = await renderPost(buildPost());
    api.failNextRequest('POST /posts/:id/comments');
    await sendComment(user, 'A hand grinder.');
    await screen.findByRole('button', { name: 'Retry' });

    await user.press(screen.getByRole('button', { name: 'Send comment' }));

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('Retry after a lost response shows the comment once', async () => {
    const { user, api } = await renderPost(buildPost());
    api.failNextRequest('POST /posts/:id/comments', 'lostResponse');
    await sendComment(user, 'A hand grinder.');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findAllByText('A hand grinder.')).toHaveLength(1);
    const [firstRequest, secondRequest] = api.listRequests('POST /posts/:id/comments');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  test('loads the next page at the end of the list', async () => {
    const post = buildPost();
    const api = createTestApi();
    addPostRoutes(api, { posts: [post] });
    api.setHandler('GET /posts/:id/comments', ({ query: { cursor } }) => ({
      comments: [buildComment(post, { text: `Comment on ${cursor ?? 'page-1'}` })],
      nextCursor: cursor === undefined ? 'page-2' : null,
    }));
    await renderApp({ api, route: { name: 'PostDetail', params: { postId: post.id } } });
    await screen.findByText('Comment on page-1');

    fireEvent(screen.getByTestId('comment-list'), 'endReached');

    expect(await screen.findByText('Comment on page-2')).toBeVisible();
  });

  test('shows "deleted user" for the comment of a deleted account', async () => {
    const post = buildPost({ commentCount: 1 });

    await renderPost(post, { comments: [buildComment(post, { author: null, text: '' })] });

    expect(await screen.findByText(/^deleted user/)).toBeVisible();
  });

  test("the post's author deletes another user's comment", async () => {
    const post = buildPost({ author: buildViewerSummary(), commentCount: 1 });
    const { user } = await renderPost(post, { comments: [buildComment(post)] });

    await user.press(await screen.findByRole('button', { name: /comment by Flat Burr/ }));
    await user.press(await screen.findByRole('button', { name: 'Delete comment' }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('No comments yet')).toBeVisible();
    expect(await screen.findByRole('button', { name: '0 comments' })).toBeVisible();
  });

  test('reports a comment with the chosen reason', async () => {
    const post = buildPost({ commentCount: 1 });
    const comment = buildComment(post);
    const { user, api } = await renderPost(post, { comments: [comment] });

    await user.press(await screen.findByRole('button', { name: /comment by Flat Burr/ }));
    await user.press(await screen.findByRole('button', { name: 'Report comment' }));
    await user.press(await screen.findByRole('button', { name: /^Spam/ }));

    await waitFor(() =>
      expect(api.listRequests('POST /comments/:id/report')).toMatchObject([
        { params: { id: comment.id }, body: { reason: 'spam' } },
      ]),
    );
  });
});
