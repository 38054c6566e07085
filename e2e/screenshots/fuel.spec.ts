import type { DemoContext } from '../../dev/demo/context';
import { captureScreen, getVehicle } from './support';

const getLogPath = (demo: DemoContext) =>
  `vehicles/${getVehicle(demo, 'Van 12').id}/fuel`;

captureScreen('fuel-log', {
  path: getLogPath,
  filled: page => page.getByText('Average consumption'),
  request: '/fuel',
  states: {
    loading: true,
    empty: page => page.getByText('No fill-ups yet'),
    error: true,
    offline: true,
    member: true,
  },
  isMain: true,
});

captureScreen('charging-log', {
  path: demo => `vehicles/${getVehicle(demo, 'Van 9').id}/fuel`,
  filled: page => page.getByText('All charges'),
});

captureScreen('fuel-entry-new', {
  path: demo => `${getLogPath(demo)}/entry`,
  filled: page => page.getByText('Last logged'),
  states: { offline: true },
  isMain: true,
});

captureScreen('fuel-entry-edit', {
  path: getLogPath,
  open: page =>
    page
      .getByRole('button', { name: /gal · \$/ })
      .first()
      .click(),
  filled: page => page.getByRole('button', { name: 'Delete fill-up' }),
});
