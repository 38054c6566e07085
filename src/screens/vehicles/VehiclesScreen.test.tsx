import { screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildMovingVehicle,
  buildVehicle,
  createServer,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';

const VEHICLES = [
  buildMovingVehicle({ name: 'Van 10' }),
  buildMovingVehicle({ name: 'Van 2', state: 'parked' }),
  buildVehicle({ name: 'Citroën' }),
];

const listNames = async () =>
  (await screen.findAllByText(/^(Van|Citroën)/)).map(
    text => text.props.children,
  );
const openList = fields =>
  renderApp({
    server: createServer({ vehicles: VEHICLES, ...fields }),
    path: 'vehicles',
  });

test('prompts an owner to add the first vehicle', async () => {
  await openList({ vehicles: [] });

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

test('sorts numbered names by their number', async () => {
  await openList();

  expect(await listNames()).toEqual(['Citroën', 'Van 2', 'Van 10']);
});

test('search ignores case and accents', async () => {
  await openList();

  await enterText('Search vehicles', 'CITROEN');

  expect(await listNames()).toEqual(['Citroën']);
});

test('filters by state', async () => {
  await openList();

  await pressControl('Parked 1', 'radio');

  expect(await listNames()).toEqual(['Van 2']);
});

test('says that a vehicle has sent no fix', async () => {
  await openList();

  expect(
    await screen.findByText('Waiting for first position'),
  ).toBeOnTheScreen();
});

test('offers a member no way to add a vehicle', async () => {
  await openList({ fleets: [buildFleet({ role: 'member' })] });
  await listNames();

  expect(screen.queryByRole('button', { name: 'Add vehicle' })).toBeNull();
});
