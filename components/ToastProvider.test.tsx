import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { useToast, type ToastOptions } from './ToastContext';
import { ToastProvider } from './ToastProvider';

function renderToastProvider() {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  return { showToast: (options: ToastOptions) => act(() => result.current.showToast(options)) };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('a toast disappears after its duration', () => {
  const { showToast } = renderToastProvider();
  showToast({ message: 'Brew logged', durationMs: 3000 });
  advanceTime(2999);
  expect(screen.getByText('Brew logged')).toBeOnTheScreen();

  advanceTime(1);

  expect(screen.queryByText('Brew logged')).toBeNull();
});

test('a second toast replaces the first and gets its full duration', () => {
  const { showToast } = renderToastProvider();
  showToast({ message: 'Brew logged', durationMs: 3000 });
  advanceTime(2000);

  showToast({ message: 'Brew logged', durationMs: 3000 });
  advanceTime(2000);

  expect(screen.getAllByText('Brew logged')).toHaveLength(1);
});

test('an action runs once and dismisses its toast', async () => {
  const onPress = jest.fn();
  const { showToast } = renderToastProvider();
  showToast({ message: 'Brew logged', actions: [{ label: 'Undo', onPress }] });

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Brew logged')).toBeNull();
});
