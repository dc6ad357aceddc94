import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import { useState, type FormEvent, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../platform/dateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input in a dialog that app.html styles. */
export function DateTimeDialog({
  mode,
  value,
  title,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    const selection = parse(text, inputFormat, value);
    const time = mode === 'time' ? selection : value;
    onConfirm(set(selection, { hours: time.getHours(), minutes: time.getMinutes() }));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <form id="date-time-dialog" onSubmit={handleSubmit}>
        <label>
          {title}
          <input
            data-testid="date-time-picker"
            type={mode}
            value={text}
            max={mode === 'date' && maximumDate ? format(maximumDate, inputFormat) : undefined}
            onChange={event => setText(event.target.value)}
            required
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </Modal>
  );
}
