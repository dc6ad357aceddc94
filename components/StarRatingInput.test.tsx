import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../dev/testing/createTestPlatform';
import { PlatformProvider } from '../platform/PlatformProvider';
import { StarRatingInput } from './StarRatingInput';

function renderRatingInput(value: number | null) {
  const platform = createTestPlatform();
  const onChange = jest.fn();
  render(
    <PlatformProvider platform={platform}>
      <StarRatingInput value={value} onChange={onChange} />
    </PlatformProvider>,
  );
  return { platform, onChange };
}

test('the left half of a star selects a half step, with a haptic effect', () => {
  const { platform, onChange } = renderRatingInput(null);

  fireEvent.press(screen.getByTestId('rating-3.5'));

  expect(onChange).toHaveBeenCalledWith(3.5);
  expect(platform.haptics.playEffect).toHaveBeenCalledWith('selection');
});

test.each([
  { actionName: 'increment', value: null, expected: 0.5 },
  { actionName: 'increment', value: 5, expected: 5 },
  { actionName: 'decrement', value: 4, expected: 3.5 },
  { actionName: 'decrement', value: 0.5, expected: 0.5 },
])('the $actionName action turns $value into $expected', ({ actionName, value, expected }) => {
  const { onChange } = renderRatingInput(value);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expected);
});
