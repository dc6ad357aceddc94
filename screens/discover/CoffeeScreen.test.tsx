import { act, screen } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { buildBag, buildBrew } from '../../dev/testing/builders';
import { buildRatedCoffee } from '../../dev/testing/catalogBuilders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp } from '../../dev/testing/renderApp';
import { brewUpdated } from '../../store/records/actions';

const coffee = {
  ...buildRatedCoffee(),
  ratingHistogram: [0, 0, 0, 0, 0, 0, 1, 4, 9, 6],
  recentPosts: [],
};
const route = { name: 'Coffee', params: { coffeeId: coffee.id } } as const;

function createCoffeeApi() {
  const api = createTestApi();
  api.setResponse('GET /coffees/:id', coffee);
  return api;
}

test('the average rating has one decimal', async () => {
  await renderApp({ api: createCoffeeApi(), route });

  expect(await screen.findByText('4.6')).toBeVisible();
});

test('the histogram names the most frequent rating', async () => {
  await renderApp({ api: createCoffeeApi(), route });

  expect(await screen.findByRole('img', { name: 'Most often rated 4.5 out of 5' })).toBeVisible();
});

test("the figures update when the viewer's brew becomes private", async () => {
  const brew = buildBrew({ visibility: 'public' });
  const { api, store } = await renderApp({ api: createCoffeeApi(), brews: [brew], route });
  await screen.findByText('41 public brews');
  api.setResponse('GET /coffees/:id', { ...coffee, publicBrewCount: 40 });

  await act(async () =>
    store.dispatch(brewUpdated({ id: brew.id, changes: { visibility: 'private' } })),
  );

  expect(await screen.findByText('40 public brews')).toBeVisible();
});

test("the viewer's best brew opens from the page", async () => {
  const bags = [buildBag({ roasterName: coffee.roasterName, beanName: coffee.beanName })];
  const brews = [buildBrew({ rating: 3 }), buildBrew({ rating: 5, notes: 'Best cup' })];
  const { user } = await renderApp({ api: createCoffeeApi(), bags, brews, route });

  await user.press(await screen.findByRole('button', { name: /Your best of 2 brews/ }));

  expect(await screen.findByText('Best cup')).toBeVisible();
});

test('Log this coffee opens a new brew of it', async () => {
  const { user } = await renderApp({ api: createCoffeeApi(), route });

  await user.press(await screen.findByRole('button', { name: 'Log this coffee' }));

  expect(await screen.findByRole('button', { name: 'Save brew' })).toBeVisible();
  expect(screen.getByText(coffee.beanName)).toBeVisible();
});

test("the roaster's name opens the roaster's coffees", async () => {
  const api = createCoffeeApi();
  const coffees = [buildRatedCoffee({ id: 'coffee-2', beanName: 'Kibira Hill' })];
  api.setResponse('GET /roasters/:id', { id: coffee.roasterId, name: coffee.roasterName, coffees });
  const { user } = await renderApp({ api, route });

  await user.press(await screen.findByRole('link', { name: coffee.roasterName }));

  expect(await screen.findByText('Kibira Hill')).toBeVisible();
});

describe.each([
  ['GET /coffees/:id', route],
  ['GET /roasters/:id', { name: 'Roaster', params: { roasterId: 'roaster-1' } }],
  ['GET /collections/:id', { name: 'Collection', params: { collectionId: 'collection-1' } }],
  ['GET /users/:id', { name: 'UserProfile', params: { userId: 'user-1' } }],
] as const)('the page for %s', (operation, pageRoute) => {
  test('shows a skeleton while loading', async () => {
    const api = createTestApi();
    api.setResponse(operation);
    api.holdResponses(operation);

    await renderApp({ api, route: pageRoute });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('is no longer available after a 404', async () => {
    await renderApp({ route: pageRoute });

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  test('says when the device is offline', async () => {
    await renderApp({ platform: createTestPlatform({ isOnline: false }), route: pageRoute });

    expect(await screen.findByText("You're offline")).toBeVisible();
  });
});
