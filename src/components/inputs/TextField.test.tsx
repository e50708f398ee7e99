import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n/i18n';
import { TextField } from './TextField';

test('conceals a password by default', () => {
  render(<TextField isPassword label="Password" />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('reveals a password on request', () => {
  render(<TextField isPassword label="Password" />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('replaces the hint with the error message', () => {
  render(
    <TextField
      label="Name"
      hint="As on the roster"
      errorMessage="Enter a name"
    />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('As on the roster')).toBeNull();
});
