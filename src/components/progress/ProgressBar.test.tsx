import { render, screen } from '@testing-library/react-native';
import { ProgressBar } from './ProgressBar';

test.each([
  [24, 42, 57],
  [0, 0, 0],
  [45, 42, 100],
])('reports %d of %d as %d percent', (value, total, expectedPercentage) => {
  render(<ProgressBar aria-label="Boarded" value={value} total={total} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: expectedPercentage,
  });
});
