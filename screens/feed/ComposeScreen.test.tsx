import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { addPostRoutes } from '../../dev/api/postRoutes';
import { buildBag, buildBrew } from '../../dev/testing/builders';
import { pressButton } from '../../dev/testing/buttons';
import { buildRatedCoffee } from '../../dev/testing/catalogBuilders';
import {
  addPhoto,
  composeDiscussion,
  composeExperience,
  listSentPosts,
  POST_TEXT,
  renderCompose,
} from '../../dev/testing/composeSteps';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { brewDeleted } from '../../store/records/actions';
import { selectBagById, selectBrewById } from '../../store/records/selectors';

describe('publishing', () => {
  test('opens the feed with the post on top and no pill', async () => {
    const app = await composeDiscussion();

    await pressButton(app, 'Post');

    await screen.findByText('Text of the top post');
    expect(screen.getAllByText(/^Text of/)[0]).toHaveTextContent(POST_TEXT);
    expect(screen.queryByText('1 new post')).toBeNull();
  });

  test('a private brew is sent only after the confirmation', async () => {
    const brew = buildBrew();
    const app = await composeExperience(brew);

    await pressButton(app, 'Post');
    await screen.findByText('Stays private');
    expect(listSentPosts(app)).toEqual([]);
    await pressButton(app, 'Make public and post');

    await screen.findByText('Posted');
    expect(listSentPosts(app)).toMatchObject([{ type: 'experience', brewId: brew.id }]);
  });

  test('"Keep it private" sends nothing and keeps the text', async () => {
    const app = await composeExperience(buildBrew());
    await pressButton(app, 'Post');

    await pressButton(app, 'Keep it private');

    await waitFor(() => expect(screen.queryByText('Stays private')).not.toBeOnTheScreen());
    expect(listSentPosts(app)).toEqual([]);
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue(POST_TEXT);
  });

  test('a discussion never attaches the brew that was chosen for an experience', async () => {
    const app = await composeExperience(buildBrew());
    await app.user.press(screen.getByRole('tab', { name: 'Discussion' }));

    await pressButton(app, 'Post');

    await screen.findByText('Posted');
    expect(listSentPosts(app)).toEqual([
      { id: expect.any(String), type: 'discussion', text: POST_TEXT },
    ]);
  });

  test('a pending brew is synced first', async () => {
    const api = createTestApi();
    const recoverSync = api.failRequests('POST /brews/sync');
    const brew = buildBrew({ visibility: 'public', syncState: 'local', version: 0 });
    const app = await composeExperience(brew, { api });
    await pressButton(app, 'Post');
    await screen.findByRole('button', { name: 'Retry' });
    expect(listSentPosts(app)).toEqual([]);

    recoverSync();
    await pressButton(app, 'Retry');

    await screen.findByText('Posted');
    expect(selectBrewById(app.store.getState(), brew.id)?.syncState).toBe('synced');
  });

  test('a preview of a pending bag attaches the coffee that sync links it to', async () => {
    const api = createTestApi();
    const recoverSync = api.failRequests('POST /brews/sync');
    const bag = buildBag({ coffeeId: null, syncState: 'local', version: 0 });
    const app = await renderCompose({ api, bags: [bag] });
    await app.user.press(screen.getByRole('tab', { name: 'Preview' }));
    await pressButton(app, 'Choose a coffee');
    await pressButton(app, /Guji Highlands/);
    await screen.findByText(/shows this coffee's name/);
    recoverSync();

    await pressButton(app, 'Post');

    await screen.findByText('Posted');
    const coffeeId = selectBagById(app.store.getState(), bag.id)?.coffeeId;
    expect(coffeeId).toEqual(expect.any(String));
    expect(listSentPosts(app)).toMatchObject([{ type: 'preview', coffeeId }]);
  });

  test('attaches the brew chosen in the picker', async () => {
    const espresso = buildBrew({ method: 'espresso', visibility: 'public' });
    const app = await renderCompose({ brews: [buildBrew(), espresso] });
    await pressButton(app, 'Choose a brew');
    await pressButton(app, /Espresso/);
    await screen.findByRole('button', { name: 'Remove brew' });

    await pressButton(app, 'Post');

    await screen.findByText('Posted');
    expect(listSentPosts(app)).toMatchObject([{ brewId: espresso.id }]);
  });
});

describe('attachment', () => {
  test('a bag typed in from Compose is attached', async () => {
    const app = await composeDiscussion();
    await pressButton(app, 'Add a coffee');
    await pressButton(app, 'Type it in');
    await app.user.paste(await screen.findByLabelText('Roaster'), 'Northlight');
    await app.user.paste(screen.getByLabelText('Bean name'), 'El Mirador');

    await pressButton(app, 'Save and continue');

    expect(await screen.findByRole('button', { name: 'Remove coffee' })).toBeVisible();
  });

  test('a brew logged from Compose is attached', async () => {
    const app = await renderCompose({ bags: [buildBag()] });
    await pressButton(app, 'Choose a brew');
    await pressButton(app, 'Log a brew');

    await pressButton(app, 'Save brew');

    expect(await screen.findByRole('button', { name: 'Remove brew' })).toBeVisible();
  });

  test('a post begun on the Coffee page attaches that coffee without a bag', async () => {
    const api = createTestApi();
    const coffee = buildRatedCoffee({ averageRating: null });
    addPostRoutes(api, { posts: [] });
    api.setResponse('GET /coffees/:id', { ...coffee, ratingHistogram: [], recentPosts: [] });
    const app = await renderApp({
      api,
      route: { name: 'Coffee', params: { coffeeId: coffee.id } },
    });
    await pressButton(app, 'Write a post');
    await app.user.paste(screen.getByLabelText('Post text'), POST_TEXT);

    await pressButton(app, 'Post');

    await screen.findByText('Posted');
    expect(listSentPosts(app)).toMatchObject([{ type: 'discussion', coffeeId: coffee.id }]);
  });
});

describe('failures', () => {
  test('names the missing text and attachment', async () => {
    const app = await renderApp({ route: { name: 'Compose' } });

    await pressButton(app, 'Post');

    expect(screen.getByText('Write a few words first.')).toBeVisible();
    expect(screen.getByText('Choose the brew you want to share.')).toBeVisible();
  });

  test('keeps the text while offline', async () => {
    const app = await composeDiscussion();
    await act(async () => app.platform.networkStatus.setOnline(false));

    await pressButton(app, 'Post');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue(POST_TEXT);
  });

  test('says when to try again at the hourly limit', async () => {
    const app = await composeDiscussion();
    app.api.failNextRequest('POST /posts', {
      status: 429,
      code: 'rate_limited',
      retryAfterSec: 720,
    });

    await pressButton(app, 'Post');

    expect(await screen.findByText(/Try again in 12 minutes/)).toBeOnTheScreen();
  });

  test('Retry after a lost response duplicates neither the post nor its photo', async () => {
    const app = await composeDiscussion();
    await addPhoto(app);
    app.api.failNextRequest('POST /posts', 'lostResponse');
    await pressButton(app, 'Post');

    await pressButton(app, 'Retry');

    await screen.findByText('Posted');
    const [firstPost, secondPost] = listSentPosts(app);
    expect(secondPost).toEqual(firstPost);
    expect(app.api.listRequests('POST /media')).toHaveLength(1);
  });

  test('a failed upload keeps the photo until Retry publishes it', async () => {
    const app = await composeDiscussion();
    await addPhoto(app);
    app.api.failNextRequest('POST /media', 'timeout');
    await pressButton(app, 'Post');
    await screen.findByRole('button', { name: 'Retry' });
    expect(app.platform.files.photoFileNames.size).toBe(1);

    await pressButton(app, 'Retry');

    await screen.findByText('Posted');
    expect(listSentPosts(app)).toMatchObject([{ photoKey: expect.any(String) }]);
    expect(app.platform.files.photoFileNames.size).toBe(0);
  });
});

describe('draft', () => {
  async function restartCompose({ api, platform }: RenderedApp) {
    await screen.unmountAsync();
    await renderApp({ api, platform, route: { name: 'Compose' } });
  }

  test('survives a restart with its type and photo', async () => {
    const app = await composeDiscussion();
    await addPhoto(app);

    await restartCompose(app);

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue(POST_TEXT);
    expect(screen.getByRole('tab', { name: 'Discussion' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Your photo' })).toBeVisible();
  });

  test('of a shared brew reopens with that brew attached', async () => {
    const brew = buildBrew();
    const { api, platform, user } = await composeExperience(brew);
    await user.press(screen.getByRole('button', { name: 'Remove brew' }));
    await screen.unmountAsync();

    await renderApp({ api, platform, route: { name: 'Compose', params: { brewId: brew.id } } });

    expect(screen.getByRole('button', { name: 'Remove brew' })).toBeVisible();
  });

  test('of a deleted brew leaves no photo on the device', async () => {
    const brew = buildBrew();
    const app = await composeExperience(brew);
    await addPhoto(app);
    await pressButton(app, 'Close');

    await act(async () => app.store.dispatch(brewDeleted(brew.id)));

    expect(app.platform.files.photoFileNames.size).toBe(0);
  });

  test('is cleared by publishing', async () => {
    const app = await composeDiscussion();
    await pressButton(app, 'Post');
    await screen.findByText('Posted');

    await restartCompose(app);

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
  });

  test('can be discarded after closing', async () => {
    const app = await composeDiscussion();
    await pressButton(app, 'Close');
    await pressButton(app, 'Discard');

    await restartCompose(app);

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
  });
});
