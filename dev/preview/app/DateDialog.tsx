import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import type { DatePickerProps } from '../../../src/services/device/device-services';

function formatInputValue(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DateDialog({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const [inputValue, setInputValue] = useState(formatInputValue(value));

  return (
    <dialog
      ref={openDialog}
      className="date-dialog"
      aria-label="Date picker"
      onCancel={onCancel}
    >
      <form action={() => onSelect(parseISO(inputValue))}>
        <label>
          {title}
          <input
            type="date"
            required
            value={inputValue}
            min={minimumDate && formatInputValue(minimumDate)}
            max={maximumDate && formatInputValue(maximumDate)}
            onChange={event => setInputValue(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
