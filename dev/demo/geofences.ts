import type { Schemas } from '../client/api';
import type { VehicleName } from './catalog';
import { findVehicle, type SeedModule } from './context';
import { BASES, type Coordinate } from './sites';

type DemoGeofence = Omit<Schemas['NewGeofenceRequest'], 'fleetId'> & {
  vehicleNames?: VehicleName[];
};

function buildCircle({ lat, lon }: Coordinate, radiusM: number) {
  return { kind: 'circle', centerLat: lat, centerLon: lon, radiusM } as const;
}

const GEOFENCES: DemoGeofence[] = [
  {
    name: 'West Town depot',
    ...buildCircle(BASES.westTownDepot, 200),
    alertOnEnter: false,
    alertOnExit: false,
  },
  {
    name: 'North yard',
    ...buildCircle(BASES.northYard, 200),
    vehicleNames: ['Truck 3', 'Truck 5'],
  },
  {
    name: 'Wicker Park customers',
    kind: 'polygon',
    points: [
      [41.9176, -87.6832],
      [41.9136, -87.6678],
      [41.9032, -87.6672],
      [41.9029, -87.6869],
      [41.9118, -87.6874],
    ],
    vehicleNames: ['Van 12'],
    alertOnExit: false,
  },
  {
    name: 'The Loop (no trucks)',
    kind: 'polygon',
    points: [
      [41.8868, -87.6366],
      [41.8872, -87.6272],
      [41.8884, -87.6246],
      [41.8757, -87.6241],
      [41.8755, -87.6358],
      [41.8816, -87.6378],
    ],
    vehicleNames: ['Truck 5', 'Truck 8'],
    alertOnExit: false,
  },
];

export const seedGeofences: SeedModule = async context => {
  const { api, fleet } = context;
  const { results } = await api.get('/geofences', {
    query: { fleetId: fleet.id },
  });
  const existingNames = new Set(results.map(({ name }) => name));
  for (const { vehicleNames, ...fields } of GEOFENCES) {
    if (!existingNames.has(fields.name)) {
      const vehicleIds = vehicleNames?.flatMap(
        name => findVehicle(context, name)?.id ?? [],
      );
      await api.post('/geofences', {
        body: { ...fields, fleetId: fleet.id, vehicleIds },
      });
    }
  }
};
