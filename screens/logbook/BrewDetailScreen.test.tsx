import { screen } from '@testing-library/react-native';
import { buildBag, buildBrew } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp, type RenderAppOptions } from '../../dev/testing/renderApp';
import type { BrewRecord } from '../../domain/records';

function renderDetail(brew: BrewRecord, options: RenderAppOptions = {}) {
  return renderApp({
    brews: [brew],
    route: { name: 'BrewDetail', params: { brewId: brew.id } },
    ...options,
  });
}

test('changes since the previous brew are listed', async () => {
  const brew = buildBrew({ tempC: 94 });
  const previousBrew = buildBrew({ tempC: 92, brewedAt: '2026-03-09T08:00:00.000Z' });

  await renderDetail(brew, { brews: [brew, previousBrew] });

  expect(screen.getByText('+2 °C')).toBeOnTheScreen();
});

test('the roast age is counted to the day of the brew', async () => {
  const brew = buildBrew({ brewedAt: new Date(2026, 2, 11, 8).toISOString() });

  await renderDetail(brew, { bags: [buildBag({ roastDate: '2026-03-01' })] });

  expect(screen.getByText('10 days off roast')).toBeOnTheScreen();
});

test('the stars open the rating for a change', async () => {
  const { user } = await renderDetail(buildBrew({ rating: 2 }));

  await user.press(screen.getByRole('button', { name: 'Change rating: 2 out of 5' }));

  expect(screen.getByText('How was it?')).toBeOnTheScreen();
});

test('Back after saving a brew returns to the bag that it was started from', async () => {
  const { user } = await renderDetail(buildBrew());
  await user.press(screen.getByRole('button', { name: /Guji Highlands/ }));
  await user.press(screen.getByRole('button', { name: 'New brew' }));
  await user.press(screen.getByRole('button', { name: 'Save brew' }));

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Open bag')).toBeVisible();
});

test('a confirmed deletion returns to a logbook without the brew', async () => {
  const { user } = await renderDetail(buildBrew());
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await user.press(screen.getByRole('button', { name: 'Delete brew' }));

  expect(await screen.findByText('No brews yet')).toBeOnTheScreen();
});

test('a brew made private offline says that it is still public', async () => {
  const platform = createTestPlatform({ isOnline: false });
  const { user } = await renderDetail(buildBrew({ visibility: 'public' }), { platform });
  await user.press(screen.getByRole('button', { name: 'Make private' }));

  await user.press(screen.getByRole('button', { name: 'Make it private' }));

  expect(await screen.findByText("Still public until you're online")).toBeOnTheScreen();
});

test("the coffee's name opens its page", async () => {
  const { user, api } = await renderDetail(buildBrew());

  await user.press(screen.getByRole('link', { name: /Guji Highlands/ }));

  expect(api.listRequests('GET /coffees/:id')).toMatchObject([
    { params: { id: buildBag().coffeeId } },
  ]);
});

test("the coffee's name is not a link before the bag has synced", async () => {
  await renderDetail(buildBrew(), {
    bags: [buildBag({ coffeeId: null, syncState: 'local' })],
    platform: createTestPlatform({ isOnline: false }),
  });

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('a deleted brew is reported as unavailable', async () => {
  await renderDetail(buildBrew(), { brews: [] });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
