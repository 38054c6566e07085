import { screen } from '@testing-library/react-native';
import {
  buildMovingVehicle,
  createServer,
  pressControl,
  renderApp,
} from '../../../dev/testing';

async function openVehicle(fields) {
  const vehicle = buildMovingVehicle(fields);
  const server = createServer({ vehicles: [vehicle] });
  await renderApp({ server, path: `vehicles/${vehicle.id}` });
  await screen.findByText('Ignition');
}

test('shows the ignition of a parked vehicle as off', async () => {
  await openVehicle({ state: 'parked', ignition: false });

  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('shows no ignition state for a vehicle that moves without that signal', async () => {
  await openVehicle({ state: 'moving', ignition: false });

  expect(screen.queryByText(/^(On|Off)$/)).toBeNull();
});

test('an owner opens the form from the speed limit', async () => {
  await openVehicle();

  await pressControl(/Speed limit/);

  expect(await screen.findByText('Edit vehicle')).toBeOnTheScreen();
});
