import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {Modal} from 'react-native';
import type {DateTimePickerProps} from '../../src/services';

export function FakeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [text, setText] = useState(format(value, pattern));
  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? format(limit, pattern) : undefined;

  function confirm() {
    const result = parse(text, pattern, value);
    if (mode === 'date') {
      result.setHours(value.getHours(), value.getMinutes());
    }
    onConfirm(result);
  }

  return (
    <Modal aria-label="System picker" transparent onRequestClose={onCancel}>
      <form className="picker" action={confirm}>
        <input
          aria-label={`System ${mode} picker`}
          required
          type={mode}
          value={text}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
          onChange={event => setText(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </Modal>
  );
}
