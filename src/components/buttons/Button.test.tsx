import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

function renderPendingButton() {
  let resolvePress = () => {};
  const onPress = jest.fn(
    () =>
      new Promise<void>(resolve => {
        resolvePress = resolve;
      }),
  );
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByText('Save'));
  return { onPress, resolvePress };
}

test('is busy while an async onPress is pending', () => {
  renderPendingButton();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('ignores a second press while onPress is pending', () => {
  const { onPress } = renderPendingButton();

  fireEvent.press(screen.getByText('Save'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after onPress resolves', async () => {
  const { onPress, resolvePress } = renderPendingButton();
  await act(async () => resolvePress());

  fireEvent.press(screen.getByText('Save'));

  expect(onPress).toHaveBeenCalledTimes(2);
});
