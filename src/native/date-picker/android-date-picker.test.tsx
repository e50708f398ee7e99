import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './android-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATES = {
  value: new Date(2027, 0, 11),
  minimumDate: new Date(2027, 0, 1),
  maximumDate: new Date(2027, 0, 31),
};
const SELECTED_DATE = new Date(2027, 0, 4);

function renderPicker() {
  const props = { ...DATES, onSelect: jest.fn(), onCancel: jest.fn() };
  render(<AndroidDatePicker {...props} />);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  return { props, dialog };
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog with the value and the limits', () => {
  const { dialog } = renderPicker();

  expect(dialog).toMatchObject({ ...DATES, mode: 'date' });
});

it('does not reopen the dialog on a render', () => {
  const { props } = renderPicker();

  screen.rerender(
    <AndroidDatePicker {...props} value={new Date(DATES.value)} />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the selected date to the latest onSelect', () => {
  const { props, dialog } = renderPicker();
  const onSelect = jest.fn();
  screen.rerender(<AndroidDatePicker {...props} onSelect={onSelect} />);

  dialog.onValueChange({}, SELECTED_DATE);

  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

it.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
  const { props, dialog } = renderPicker();

  dialog[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('closes an open dialog on unmount without calling onCancel', () => {
  const { props, dialog } = renderPicker();
  DateTimePickerAndroid.dismiss.mockImplementationOnce(dialog.onDismiss);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(props.onCancel).not.toHaveBeenCalled();
});
