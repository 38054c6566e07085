import type { Page } from '@playwright/test';
import type { DemoContext } from '../../dev/demo/context';
import { buildHistory } from '../../dev/testing/historyFixtures';
import { captureScreen, getVehicle } from './support';

const getVehiclePath = (screen: string) => (demo: DemoContext) =>
  `vehicles/${getVehicle(demo, 'Van 12').id}/${screen}`;
const getButton = (name: string | RegExp) => (page: Page) =>
  page.getByRole('button', { name });
const getTripRow = getButton(/→/);

captureScreen('live-map', {
  filled: getButton(/, (Moving|Idle|Parked|Offline|zoom in)$/),
  request: '/vehicles',
  states: {
    loading: true,
    empty: page => page.getByText('No vehicles yet'),
    error: true,
    offline: true,
    member: true,
  },
  isMain: true,
});

captureScreen('live-map-search', {
  open: page => page.getByRole('searchbox').fill('truck'),
  filled: getButton('Shrink panel'),
});

captureScreen('live-map-selection', {
  open: async page => {
    await page.setViewportSize({ width: 1440, height: 900 });
    await page.getByRole('button', { name: /^Van 12 / }).click();
  },
  filled: getButton('Follow live'),
});

captureScreen('follow', {
  path: getVehiclePath('follow'),
  filled: page => page.getByRole('img', { name: /^Van 12,/ }),
  request: '/vehicles',
  states: { loading: true, error: true, offline: true },
  isMain: true,
});

captureScreen('history', {
  path: getVehiclePath('history'),
  filled: getTripRow,
  request: /\/history$/,
  emptyBody: buildHistory(),
  states: {
    loading: true,
    empty: page => page.getByText('No trips'),
    error: true,
    offline: true,
  },
  isMain: true,
});

captureScreen('history-playback', {
  path: getVehiclePath('history'),
  open: async page => {
    await page.getByRole('button', { name: 'Earlier' }).click();
    await getTripRow(page).first().click();
    await page.getByRole('slider').click();
  },
  filled: page => page.getByRole('img', { name: 'Vehicle during playback' }),
});

captureScreen('history-week', {
  path: getVehiclePath('history'),
  open: async page => {
    await page.getByRole('button', { name: /change dates/ }).click();
    await page.getByRole('radio', { name: 'Last 7 days' }).click();
  },
  filled: getTripRow,
  isMain: true,
});
