import { renderHook } from '@testing-library/react-native';
import { useDeferredAction } from './useDeferredAction';

function renderDeferredAction(onClose = jest.fn()) {
  return renderHook(() => useDeferredAction(onClose)).result.current;
}

test('closeWithAction closes the sheet without running the action', () => {
  const [onClose, action] = [jest.fn(), jest.fn()];
  const { closeWithAction } = renderDeferredAction(onClose);

  closeWithAction(action);

  expect(onClose).toHaveBeenCalled();
  expect(action).not.toHaveBeenCalled();
});

test('a second press while the sheet closes is ignored', () => {
  const [firstAction, secondAction] = [jest.fn(), jest.fn()];
  const { closeWithAction, runDeferredAction } = renderDeferredAction();
  closeWithAction(firstAction);
  closeWithAction(secondAction);

  runDeferredAction();

  expect(firstAction).toHaveBeenCalled();
  expect(secondAction).not.toHaveBeenCalled();
});

test('an action does not run again when the sheet is later cancelled', () => {
  const action = jest.fn();
  const { closeWithAction, runDeferredAction } = renderDeferredAction();
  closeWithAction(action);
  runDeferredAction();

  runDeferredAction();

  expect(action).toHaveBeenCalledTimes(1);
});
