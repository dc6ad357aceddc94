import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { BottomSheet } from './BottomSheet';

function renderSheet() {
  const onClose = jest.fn();
  render(
    <BottomSheet visible title="Brew timer" onClose={onClose}>
      {null}
    </BottomSheet>,
  );
  return { onClose };
}

test("Android's back button closes the sheet", () => {
  const { onClose } = renderSheet();

  fireEvent(screen.getByText('Brew timer'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a press on the backdrop closes the sheet', () => {
  const { onClose } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('onHidden', () => {
  const onHidden = jest.fn();

  function buildSheet(visible: boolean) {
    return (
      <BottomSheet visible={visible} onClose={jest.fn()} onHidden={onHidden}>
        {null}
      </BottomSheet>
    );
  }

  afterEach(() => {
    onHidden.mockClear();
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each(['ios', 'android'] as const)('is called once on %s', async operatingSystem => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    render(buildSheet(true));
    await act(jest.runAllTimersAsync);

    screen.rerender(buildSheet(false));
    await act(jest.runAllTimersAsync);

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('follows the dismissal of the native modal on iOS', () => {
    render(buildSheet(true));

    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});
