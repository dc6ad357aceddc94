import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { buildCoffee, buildDiscovery, buildRatedCoffee } from '../../dev/testing/catalogBuilders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp } from '../../dev/testing/renderApp';

const route = { name: 'MainTabs', params: { screen: 'Discover' } } as const;
const trending = ['First', 'Second', 'Third', 'Fourth'].map(beanName => ({
  ...buildCoffee({ id: beanName, beanName }),
  userCount: 2,
  averageRating: 4,
}));
const collection = {
  id: 'collection-1',
  title: 'Winter warmers',
  startsOn: '2026-12-01',
  endsOn: '2027-02-28',
  coffees: [buildCoffee()],
};

function createDiscoveryApi(searchResults = buildDiscovery()) {
  const api = createTestApi();
  const lists = buildDiscovery({ trending, collections: [collection] });
  api.setHandler('GET /discover', ({ query }) => (query.query ? searchResults : lists));
  return api;
}

function listSearches(api: ReturnType<typeof createTestApi>) {
  return api.listRequests('GET /discover').flatMap(({ query }) => (query.query ? [query] : []));
}

test('a query of one character shows only the lists', async () => {
  const { user } = await renderApp({ api: createDiscoveryApi(), route });

  await user.paste(screen.getByRole('searchbox'), ' g ');

  expect(await screen.findByText('Seasonal collections')).toBeVisible();
});

test('a search lists the results of the chosen segment', async () => {
  const roasters = [{ id: 'roaster-1', name: 'Field & Kiln', coffeeCount: 2 }];
  const { user } = await renderApp({
    api: createDiscoveryApi(buildDiscovery({ roasters })),
    route,
  });
  await user.press(screen.getByRole('tab', { name: 'Roasters' }));

  await user.paste(screen.getByRole('searchbox'), 'field');

  expect(await screen.findByRole('button', { name: /Field & Kiln/ })).toBeVisible();
});

test('a search without results says so above the trending beans', async () => {
  const { user } = await renderApp({ api: createDiscoveryApi(), route });

  await user.paste(screen.getByRole('searchbox'), 'zzqx');

  expect(await screen.findByText('No one has logged that yet')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Trending beans' })).toBeVisible();
});

test("collections are requested for the device's date, not the UTC date", async () => {
  jest.setSystemTime(new Date(2026, 2, 11, 23, 30));
  const { api } = await renderApp({ api: createDiscoveryApi(), route });

  await screen.findByText('Seasonal collections');

  expect(api.listRequests('GET /discover')).toMatchObject([{ query: { localDate: '2026-03-11' } }]);
});

test('reserved characters in a query reach the server as text', async () => {
  const api = createDiscoveryApi(buildDiscovery({ coffees: [buildRatedCoffee()] }));
  const { user } = await renderApp({ api, route });

  await user.paste(screen.getByRole('searchbox'), ' 100% "a&b"_☕ ');
  await screen.findByText('Gatomboya AA');

  expect(listSearches(api)).toEqual([{ query: '100% "a&b"_☕', segment: 'coffees' }]);
});

test('a query that starts with @ searches the users', async () => {
  const { user } = await renderApp({ api: createDiscoveryApi(), route });

  await user.paste(screen.getByRole('searchbox'), '@maya');

  expect(screen.getByRole('tab', { name: 'Users' })).toBeSelected();
});

test('the results stay while the next query loads', async () => {
  const api = createDiscoveryApi(buildDiscovery({ coffees: [buildRatedCoffee()] }));
  const { user } = await renderApp({ api, route });
  await user.paste(screen.getByRole('searchbox'), 'gato');
  await screen.findByText('Gatomboya AA');
  api.holdResponses('GET /discover');

  await user.paste(screen.getByRole('searchbox'), 'gatom');
  await waitFor(() => expect(listSearches(api)).toHaveLength(2));

  expect(screen.getByText('Gatomboya AA')).toBeVisible();
});

test('pull to refresh reloads the lists', async () => {
  const { api } = await renderApp({ api: createDiscoveryApi(), route });
  await screen.findByText('Trending beans');
  api.setResponse('GET /discover', buildDiscovery());

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Nothing is trending yet')).toBeVisible();
});

test('pull to refresh reloads the search results', async () => {
  const { api, user } = await renderApp({ api: createDiscoveryApi(), route });
  await user.paste(screen.getByRole('searchbox'), 'gato');
  await screen.findByText('No one has logged that yet');
  api.setResponse('GET /discover', buildDiscovery({ coffees: [buildRatedCoffee()] }));

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Gatomboya AA')).toBeVisible();
});

test('See all lists the trending coffees after the first three', async () => {
  const { user } = await renderApp({ api: createDiscoveryApi(), route });

  await user.press(await screen.findByRole('button', { name: 'See all 4' }));

  expect(await screen.findByText('Fourth')).toBeVisible();
});

test('a collection opens with its date range', async () => {
  const api = createDiscoveryApi();
  api.setResponse('GET /collections/:id', collection);
  const { user } = await renderApp({ api, route });

  await user.press(await screen.findByRole('button', { name: /Winter warmers/ }));

  expect(await screen.findByText('1 Dec 2026 – 28 Feb 2027')).toBeVisible();
});

test('empty lists say that nothing is trending', async () => {
  const api = createTestApi();
  api.setResponse('GET /discover', buildDiscovery());

  await renderApp({ api, route });

  expect(await screen.findByText('Nothing is trending yet')).toBeVisible();
});

test('Retry loads the lists after a server error', async () => {
  const api = createDiscoveryApi();
  api.failNextRequest('GET /discover');
  const { user } = await renderApp({ api, route });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Trending beans')).toBeVisible();
});

test('without a connection the screen says so', async () => {
  await renderApp({ platform: createTestPlatform({ isOnline: false }), route });

  expect(await screen.findByText("You're offline")).toBeVisible();
});
