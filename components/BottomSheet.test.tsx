import { fireEvent, render, screen } from '@testing-library/react-native';
import { BottomSheet } from './BottomSheet';

jest.useFakeTimers();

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
