import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

test.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
])('the app state %s calls the listener with %j', (state, expectedCalls) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
