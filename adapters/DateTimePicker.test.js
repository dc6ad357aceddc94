import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DateTimePicker as IosPicker } from './DateTimePicker.tsx';
import { DateTimePicker as AndroidPicker } from './DateTimePicker.android.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2026, 2, 11);

function buildProps() {
  const value = new Date(2026, 2, 1);
  return { mode: 'date', title: 'Roast date', value, onConfirm: jest.fn(), onCancel: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  function renderWithSelection(props) {
    render(<IosPicker {...props} />);
    fireEvent(screen.root.findByType('NativeDateTimePicker'), 'valueChange', {}, SELECTED_DATE);
  }

  test('Done confirms the selection', async () => {
    const props = buildProps();
    renderWithSelection(props);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE));
  });

  test('dismissing the sheet discards the selection', async () => {
    const props = buildProps();
    renderWithSelection(props);

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    await waitFor(() => expect(props.onCancel).toHaveBeenCalled());
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  test('the selection in the dialog is confirmed', () => {
    const props = buildProps();
    render(<AndroidPicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('a render with new callbacks does not reopen the dialog', () => {
    render(<AndroidPicker {...buildProps()} />);

    screen.rerender(<AndroidPicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
