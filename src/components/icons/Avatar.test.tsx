import { render, screen } from '@testing-library/react-native';
import { Avatar } from './Avatar';

test.each([
  ['Amara Okafor', 'AO'],
  ['  élodie de la  Cruz ', 'ÉC'],
  ['Suharto', 'S'],
  ['𠮷田 花', '𠮷花'],
])('abbreviates "%s" to %s', (name, expectedInitials) => {
  render(<Avatar name={name} />);

  expect(
    screen.getByText(expectedInitials, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
