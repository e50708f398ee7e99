import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../../i18n/i18n';
import { IosDatePicker } from './ios-date-picker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const DATES = {
  value: new Date(2027, 0, 11),
  minimumDate: new Date(2026, 9, 12),
  maximumDate: new Date(2027, 0, 11),
};
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <IosDatePicker title="From" {...DATES} {...callbacks} />
    </SafeAreaProvider>,
  );
  return { ...callbacks, calendar: screen.UNSAFE_getByType(DateTimePicker) };
}

beforeEach(() => jest.useFakeTimers());

it('shows a calendar with the value and the limits', () => {
  const { calendar } = renderPicker();

  expect(calendar.props).toMatchObject(DATES);
});

it('reports only the last chosen date, on Done', () => {
  const { calendar, onSelect } = renderPicker();
  fireEvent(calendar, 'valueChange', {}, new Date(2026, 11, 11));
  fireEvent(calendar, 'valueChange', {}, new Date(2026, 11, 4));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([[new Date(2026, 11, 4)]]);
});

it('cancels when the sheet is closed', () => {
  jest.useFakeTimers();
  const { onCancel } = renderPicker();
  act(() => jest.runAllTimers());

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
