import { screen } from '@testing-library/react-native';
import {
  buildFleet,
  createServer,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';

test('an automatic unit names the unit that it follows', async () => {
  await renderApp({
    server: createServer({ fleets: [buildFleet({ unit: 'mi' })] }),
    path: 'settings',
  });

  expect(
    await screen.findByRole('button', {
      name: 'Fuel consumption: Automatic (mpg)',
    }),
  ).toBeOnTheScreen();
});

test('a chosen theme becomes the selected one', async () => {
  await renderApp({ path: 'settings' });

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a member cannot open the fleet’s settings', async () => {
  await renderApp({
    server: createServer({ fleets: [buildFleet({ role: 'member' })] }),
    path: 'settings',
  });

  await screen.findByText('UTC time · Kilometres');
  expect(screen.queryByRole('button', { name: /Fleet settings/ })).toBeNull();
});

test('an owner renames the fleet', async () => {
  const { server } = await renderApp({ path: 'settings/fleet' });
  server.handle('patch', '/fleets/{fleetId}', ({ body }) =>
    Object.assign(server.data.fleets[0]!, body),
  );
  await enterText('Fleet name', 'Couriers');

  await pressControl('Save changes');

  await screen.findByText('Fleet saved');
  expect(server.data.fleets[0]?.name).toBe('Couriers');
});

test('deleting a fleet needs its name', async () => {
  await renderApp({ path: 'settings/fleet' });
  await pressControl(/Delete fleet/);
  await enterText('Type the fleet’s name to confirm', 'Other fleet');

  await pressControl('Delete permanently');

  expect(
    await screen.findByText('This doesn’t match the fleet’s name.'),
  ).toBeOnTheScreen();
});

test('signing out returns to Sign in', async () => {
  await renderApp({ path: 'settings' });

  await pressControl('Sign out');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
