import { fireEventAsync, screen, within } from '@testing-library/react-native';
import type { BrewRecord } from '../../domain/records';
import type { BrewFormParams } from '../../navigation/types';
import { selectBrews } from '../../store/records/selectors';
import { buildBag, buildBrew } from './builders';
import { getButton } from './buttons';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export const guji = buildBag();
export const tarrazu = buildBag({
  id: 'tarrazu',
  roasterName: 'Field & Kiln',
  beanName: 'Tarrazú',
});
export const gujiBrew = buildBrew({ grind: '24', timeSec: 185, rating: 4, notes: 'Sweet' });
const tarrazuBrew = buildBrew({
  bagId: tarrazu.id,
  grind: '12',
  doseG: 15,
  brewedAt: '2026-03-09T08:00:00.000Z',
});

export function renderForm(
  params?: BrewFormParams,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    bags: [guji, tarrazu],
    brews: [gujiBrew, tarrazuBrew],
    route: { name: 'BrewForm', params },
    ...options,
  });
}

export async function restartInForm(
  { api, platform }: RenderedApp,
  params?: BrewFormParams,
): Promise<RenderedApp> {
  await screen.unmountAsync();
  return renderApp({ api, platform, route: { name: 'BrewForm', params } });
}

export function fillField(label: string, text: string): Promise<void> {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function chooseTarrazu({ user }: RenderedApp): Promise<void> {
  await user.press(getButton(/Change coffee/));
  await user.press(within(screen.getByTestId('coffee-picker')).getByText('Tarrazú'));
  await screen.findByRole('button', { name: 'Change coffee: Tarrazú' });
}

/** Returns the latest brew after saving. */
export async function saveBrew({ user, store }: RenderedApp): Promise<BrewRecord | undefined> {
  await user.press(getButton(/^Save brew/));
  return selectBrews(store.getState())[0];
}
