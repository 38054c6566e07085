import type { Page } from '@playwright/test';
import type { DemoContext } from '../../dev/demo/context';
import { createAccount, createFleet, createVehicle, stack } from '../support';
import { captureScreen, getVehicle } from './support';

const getDemoPath = (demo: DemoContext) =>
  `vehicles/${getVehicle(demo, 'Van 12').id}/tracker`;

/** Opens Connect tracker for a new vehicle, whose phone has sent `query` if one is given. */
function withNewVehicle(query?: string) {
  let vehicleId: string;
  return {
    async account() {
      const owner = await createAccount();
      const vehicle = await createVehicle(owner, await createFleet(owner));
      vehicleId = vehicle.id;
      if (query) {
        await fetch(`${stack.url}/ingest/osmand/${vehicle.ingestKey}?${query}`);
      }
      return owner;
    },
    path: 'vehicles',
    open: (page: Page) => page.goto(`vehicles/${vehicleId}/tracker`),
  };
}

captureScreen('connect-tracker', {
  ...withNewVehicle(),
  filled: page => page.getByRole('img', { name: /QR code/ }),
  request: /ingest-key$/,
  states: { loading: true, error: true, offline: true },
  isMain: true,
});

captureScreen('connect-tracker-rejected', {
  ...withNewVehicle('id=12345678&lat=41.9&lon=-87.68'),
  filled: page => page.getByText('The device ID doesn’t match'),
});

captureScreen('connect-tracker-hardware', {
  path: getDemoPath,
  open: page => page.getByRole('radio', { name: 'Hardware' }).click(),
  filled: page => page.getByText('Traccar configuration'),
  isMain: true,
});

captureScreen('connect-tracker-json', {
  path: getDemoPath,
  async open(page) {
    await page.getByRole('radio', { name: 'JSON' }).click();
    await page
      .getByRole('button', { name: /^Replace/ })
      .scrollIntoViewIfNeeded();
  },
  filled: page => page.getByText('Example command'),
});
