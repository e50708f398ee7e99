import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '../../i18n/i18n';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => {
  jest.restoreAllMocks();
});

test('remounts its children from the recovery screen', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Dashboard</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
