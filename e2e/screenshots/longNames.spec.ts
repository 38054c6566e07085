import type { Page } from '@playwright/test';
import {
  createAccount,
  createFleet,
  createVehicle,
  postFixes,
  test,
  VIEWPORTS,
} from '../support';
import { captureScreen } from './support';

// Both names have 60 characters, which is the limit.
const FLEET_NAME =
  'Northwestern Refrigerated Transport and Logistics of Chicago';
const VEHICLE_NAME =
  'Refrigerated long-wheelbase van for the northern suburbs, 12';

/** Opens `path` in a new fleet with one speeding vehicle, whose ID replaces ":id". */
function withLongNames(path: string) {
  let vehicleId: string;
  return {
    async account() {
      const owner = await createAccount();
      const fleet = await createFleet(owner, { name: FLEET_NAME });
      const vehicle = await createVehicle(owner, fleet, { name: VEHICLE_NAME });
      vehicleId = vehicle.id;
      await postFixes(
        vehicle,
        [41.9, 41.903, 41.906, 41.909].map(lat => ({ lat, speedKmh: 120 })),
      );
      return owner;
    },
    path: 'vehicles',
    open: (page: Page) => page.goto(`./${path.replace(':id', vehicleId)}`),
    filled: (page: Page) => page.getByText(/Refrigerated/),
  };
}

test.use({ viewport: VIEWPORTS.narrow });

captureScreen('long-names-live-map', withLongNames(''));
captureScreen('long-names-vehicles', withLongNames('vehicles'));
captureScreen('long-names-vehicle-detail', withLongNames('vehicles/:id'));
captureScreen('long-names-follow', withLongNames('vehicles/:id/follow'));
captureScreen('long-names-history', withLongNames('vehicles/:id/history'));
captureScreen('long-names-alerts', withLongNames('alerts'));
captureScreen('long-names-reports', withLongNames('reports'));
captureScreen('long-names-more', withLongNames('more'));
