import { screen } from '@testing-library/react-native';
import { pressTab, renderApp } from '../support/render-app';

const ADMIN_ENTRIES = ['Cards & Students', 'Buses', 'Staff'];

test.each([
  ['attendant', ['Settings']],
  ['admin', [...ADMIN_ENTRIES, 'Settings']],
  ['superadmin', [...ADMIN_ENTRIES, 'Register Card', 'CSV Import', 'Settings']],
])('More lists the entries of the %s role', async (login, expectedEntries) => {
  await renderApp({ login });

  await pressTab('More');

  const entries = screen.getAllByRole('button');
  expect(entries.map(entry => entry.props.accessibilityLabel)).toEqual(
    expectedEntries,
  );
});
