import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { addPostRoutes } from '../../dev/api/postRoutes';
import { buildPost, buildPublicBrew, buildUserSummary } from '../../dev/testing/postBuilders';
import { renderApp } from '../../dev/testing/renderApp';

const profile = { ...buildUserSummary(), publicBrewCount: 1, coffeeCount: 1, postCount: 1 };
const route = { name: 'UserProfile', params: { userId: profile.id } } as const;
const ownRoute = { name: 'MainTabs', params: { screen: 'Profile' } } as const;

function createProfileApi(brews = [buildPublicBrew()]) {
  const api = createTestApi();
  addPostRoutes(api, { posts: [buildPost({ text: 'Just landed.' })] });
  api.setResponse('GET /users/:id', profile);
  api.setResponse('GET /users/:id/brews', { brews, nextCursor: null });
  return api;
}

test('a public brew opens with its recipe', async () => {
  const { user } = await renderApp({ api: createProfileApi(), route });

  await user.press(await screen.findByRole('button', { name: /Gatomboya AA/ }));

  expect(await screen.findByText('1:16.7')).toBeOnTheScreen();
});

test("the Posts segment lists the user's posts", async () => {
  const { user } = await renderApp({ api: createProfileApi(), route });

  await user.press(await screen.findByRole('tab', { name: 'Posts' }));

  expect(await screen.findByText('Just landed.')).toBeVisible();
});

test('pull to refresh loads a new brew', async () => {
  const { api } = await renderApp({ api: createProfileApi([]), route });
  await screen.findByText('No public brews');
  api.setResponse('GET /users/:id/brews', { brews: [buildPublicBrew()], nextCursor: null });

  await act(async () => screen.getByTestId('profile-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByRole('button', { name: /Gatomboya AA/ })).toBeVisible();
});

test('a failed brew list does not look empty', async () => {
  const api = createProfileApi([]);
  api.failRequests('GET /users/:id/brews');

  await renderApp({ api, route });

  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

test("a failed load of the user's own profile still shows their name", async () => {
  const api = createProfileApi();
  api.failRequests('GET /users/:id');

  await renderApp({ api, route: ownRoute });

  expect(await screen.findByText('Something went wrong')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Robin Vale' })).toBeVisible();
});

test('a user can be blocked from their profile', async () => {
  const { user, api } = await renderApp({ api: createProfileApi(), route });
  await user.press(await screen.findByRole('button', { name: 'Block Kettle Club' }));

  await user.press(await screen.findByRole('button', { name: 'Block' }));

  await waitFor(() => expect(api.listRequests('PUT /users/:id/block')).toHaveLength(1));
});

test("Settings opens from the user's own profile even when it failed to load", async () => {
  const { user } = await renderApp({ route: ownRoute });

  await user.press(screen.getByRole('button', { name: 'Settings' }));

  expect(await screen.findByText('Sign out')).toBeVisible();
});

test("the user's own profile is refreshed on return", async () => {
  const { user, api } = await renderApp({ api: createProfileApi([]), route: ownRoute });
  await screen.findByText('No public brews');
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  api.setResponse('GET /users/:id/brews', { brews: [buildPublicBrew()], nextCursor: null });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Gatomboya AA')).toBeVisible();
});
