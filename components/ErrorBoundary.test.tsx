import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const getText = jest.fn((): string => {
    throw RENDER_ERROR;
  });
  const Child = () => <Text>{getText()}</Text>;
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError, getText };
}

test('a render error is passed to onError', () => {
  const { onError } = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('Restart mounts the children again', async () => {
  const { getText } = renderFailingChild();
  getText.mockReturnValue('Logbook');

  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Logbook')).toBeOnTheScreen();
});
