import { screen } from '@testing-library/react-native';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { buildBrew } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp } from '../../dev/testing/renderApp';

const route = { name: 'Insights' } as const;

function buildRatedBrewsOn(date: Date) {
  return [4, 4.5, 5].map(rating => buildBrew({ rating, brewedAt: date.toISOString() }));
}

test('fewer than three brews show no figures', async () => {
  await renderApp({ brews: buildRatedBrewsOn(new Date()).slice(0, 2), route });

  expect(screen.getByText('Not enough brews yet')).toBeVisible();
});

test('figures are available offline', async () => {
  const platform = createTestPlatform({ isOnline: false });

  await renderApp({ brews: buildRatedBrewsOn(new Date()), platform, route });

  expect(screen.getByRole('img', { name: 'Ethiopia, 4.5 out of 5' })).toBeVisible();
});

test("Previous month shows last month's brews", async () => {
  const { user } = await renderApp({ brews: buildRatedBrewsOn(subMonths(new Date(), 1)), route });

  await user.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(screen.getByRole('img', { name: /, 3 brews$/ })).toBeVisible();
});

test('All time includes brews of earlier years', async () => {
  const { user } = await renderApp({ brews: buildRatedBrewsOn(subYears(new Date(), 2)), route });

  await user.press(screen.getByRole('tab', { name: 'All time' }));

  expect(screen.getByRole('img', { name: '1 brewing day' })).toBeVisible();
});
