import type { InitialState } from '@react-navigation/native';
import { renderAsync, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import type { StackParamList } from '../../navigation/types';
import { selectSessionStatus } from '../../store/session/selectors';
import { createTestStore, type TestDevice, type TestStoreOptions } from './createTestStore';

type TestRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

export interface RenderAppOptions extends TestStoreOptions {
  /** Opens above the tabs. For a tab, pass `{ name: 'MainTabs', params: { screen: 'Feed' } }`. */
  route?: TestRoute;
}

export interface RenderedApp extends TestDevice {
  user: ReturnType<typeof userEvent.setup>;
}

function buildInitialState(route: TestRoute, isSignedIn: boolean): InitialState {
  const isAboveTabs = isSignedIn && route.name !== 'MainTabs';
  return { routes: isAboveTabs ? [{ name: 'MainTabs' }, route] : [route] };
}

/** Renders the whole app on a real store, a simulated phone and the in-memory API. */
export async function renderApp({
  route,
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const device = await createTestStore(options);
  const isSignedIn = selectSessionStatus(device.store.getState()) === 'signedIn';
  const initialState = route && buildInitialState(route, isSignedIn);
  await renderAsync(
    <App platform={device.platform} store={device.store} initialState={initialState} />,
  );
  return { ...device, user: userEvent.setup() };
}
