import { screen } from '@testing-library/react-native';
import {
  buildMovingVehicle,
  createServer,
  renderApp,
} from '../../../dev/testing';

async function findIgnitionTile(fields) {
  const vehicle = buildMovingVehicle(fields);
  const server = createServer({ vehicles: [vehicle] });
  server.handle('get', '/alerts', () => ({ results: [], next: null }));
  await renderApp({ server, path: `vehicles/${vehicle.id}` });
  return (await screen.findByText('Ignition')).parent;
}

test('shows the ignition of a parked vehicle as off', async () => {
  const tile = await findIgnitionTile({ state: 'parked', ignition: false });

  expect(tile).toHaveTextContent('IgnitionOff');
});

test('shows no ignition state for a vehicle that moves without that signal', async () => {
  const tile = await findIgnitionTile({ state: 'moving', ignition: false });

  expect(tile).toHaveTextContent('Ignition—');
});
