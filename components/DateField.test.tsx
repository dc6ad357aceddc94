import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { createTestPlatform } from '../dev/testing/createTestPlatform';
import { PlatformProvider } from '../platform/PlatformProvider';
import { DateField } from './DateField';

const ROAST_DATE = new Date(2026, 11, 28);

function renderDateField(props: Partial<ComponentProps<typeof DateField>>) {
  render(
    <PlatformProvider platform={createTestPlatform()}>
      <DateField label="Roast date" value={ROAST_DATE} onChange={jest.fn()} {...props} />
    </PlatformProvider>,
  );
}

test('confirming the picker reports the date and closes the picker', () => {
  const onChange = jest.fn();
  renderDateField({ value: null, onChange });
  fireEvent.press(screen.getByRole('button', { name: 'Roast date, Choose' }));

  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', ROAST_DATE);

  expect(onChange).toHaveBeenCalledWith(ROAST_DATE);
  expect(screen.queryByTestId('date-time-picker')).toBeNull();
});

test('cancelling the picker reports no change', () => {
  const onChange = jest.fn();
  renderDateField({ onChange });
  fireEvent.press(screen.getByRole('button', { name: 'Roast date, 28 Dec 2026' }));

  fireEvent(screen.getByTestId('date-time-picker'), 'cancel');

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByTestId('date-time-picker')).toBeNull();
});

test('the clear button calls onClear', () => {
  const onClear = jest.fn();
  renderDateField({ onClear });

  fireEvent.press(screen.getByRole('button', { name: 'Clear roast date' }));

  expect(onClear).toHaveBeenCalledTimes(1);
});
