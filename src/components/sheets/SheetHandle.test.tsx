import { fireEvent, render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { SheetHandle } from './SheetHandle';

it.each([
  [100, 1],
  [20, 0],
  [-100, 0],
])('a drag of %i points calls onClose %i times', (distance, expectedCount) => {
  const onClose = jest.fn();
  render(<SheetHandle dragOffset={new Animated.Value(0)} onClose={onClose} />);
  const handle = screen.getByTestId('sheet-handle');

  fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 400 } });
  fireEvent(handle, 'responderRelease', {
    nativeEvent: { pageY: 400 + distance },
  });

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});
