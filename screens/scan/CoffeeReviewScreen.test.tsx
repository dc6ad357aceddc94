import { screen } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { buildBag } from '../../dev/testing/builders';
import { buildRatedCoffee } from '../../dev/testing/catalogBuilders';
import { renderApp } from '../../dev/testing/renderApp';
import { selectBags } from '../../store/records/selectors';

const route = { name: 'CoffeeReview' } as const;

test('saving without a roaster shows an error beside the field', async () => {
  const { user } = await renderApp({ route });

  await user.press(screen.getByRole('button', { name: 'Save and log a brew' }));

  expect(await screen.findByText('Enter the roaster.')).toBeVisible();
});

test("a public match creates a bag with that coffee's details", async () => {
  const api = createTestApi();
  api.setResponse('GET /matches', { coffees: [buildRatedCoffee()] });
  const { user, store } = await renderApp({ api, route });
  await user.paste(screen.getByLabelText('Bean name'), 'gatom');

  await user.press(await screen.findByRole('button', { name: /^Use this/ }));
  await screen.findByRole('heading', { name: 'New brew' });

  expect(selectBags(store.getState())).toMatchObject([
    { roasterName: 'Small Hours', beanName: 'Gatomboya AA', originRegion: 'Nyeri' },
  ]);
});

test('a match with an open bag adds no second bag', async () => {
  const { user, store } = await renderApp({ bags: [buildBag()], route });
  await user.paste(screen.getByLabelText('Bean name'), 'guji');

  await user.press(await screen.findByRole('button', { name: /^Use this/ }));
  await screen.findByRole('heading', { name: 'New brew' });

  expect(selectBags(store.getState())).toHaveLength(1);
});

test("a match with a finished bag does not copy that bag's roast date", async () => {
  const bag = buildBag({ roastDate: '2026-01-05', finishedAt: '2026-02-01T08:00:00.000Z' });
  const { user, store } = await renderApp({ bags: [bag], route });
  await user.paste(screen.getByLabelText('Bean name'), 'guji');

  await user.press(await screen.findByRole('button', { name: /^Use this/ }));
  await screen.findByRole('heading', { name: 'New brew' });

  expect(selectBags(store.getState()).find(({ id }) => id !== bag.id)?.roastDate).toBeNull();
});

test('buying an open bag again adds a second bag of the same size', async () => {
  const bag = buildBag({ weightG: 250 });
  const params = { sourceBagId: bag.id };
  const { user, store } = await renderApp({ bags: [bag], route: { ...route, params } });

  await user.press(screen.getByRole('button', { name: 'Save and log a brew' }));
  await screen.findByRole('heading', { name: 'New brew' });

  expect(selectBags(store.getState()).map(({ weightG }) => weightG)).toEqual([250, 250]);
});

test('typed values survive a restart', async () => {
  const { user, api, platform } = await renderApp({ route });
  await user.paste(screen.getByLabelText('Roaster'), 'Northlight');
  await screen.unmountAsync();

  await renderApp({ api, platform, route });

  expect(screen.getByLabelText('Roaster')).toHaveDisplayValue('Northlight');
});

test('saving deletes the draft', async () => {
  const { user, api, platform } = await renderApp({ route });
  await user.paste(screen.getByLabelText('Roaster'), 'Northlight');
  await user.paste(screen.getByLabelText('Bean name'), 'El Mirador');
  await user.press(screen.getByRole('button', { name: 'Save and log a brew' }));
  await screen.findByRole('heading', { name: 'New brew' });
  await screen.unmountAsync();

  await renderApp({ api, platform, route });

  expect(screen.getByLabelText('Roaster')).toHaveDisplayValue('');
});
