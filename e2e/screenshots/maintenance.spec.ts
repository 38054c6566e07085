import type { DemoContext } from '../../dev/demo/context';
import { captureScreen, getVehicle } from './support';

const path = (demo: DemoContext) =>
  `vehicles/${getVehicle(demo, 'Van 12').id}/maintenance`;

captureScreen('maintenance', {
  path,
  filled: page => page.getByRole('button', { name: /^Show all/ }),
  request: '/maintenance',
  states: {
    loading: true,
    empty: page => page.getByText('No maintenance plans'),
    error: true,
    offline: true,
    member: true,
  },
  isMain: true,
});

captureScreen('maintenance-plan', {
  path: demo => `${path(demo)}/plan`,
  open: page => page.getByRole('button', { name: 'Oil change' }).click(),
  filled: page => page.getByRole('button', { name: 'Save plan' }),
  isMain: true,
});

captureScreen('maintenance-mark-done', {
  path,
  open: page =>
    page.getByRole('button', { name: 'Mark done: Oil change' }).click(),
  filled: page => page.getByRole('button', { name: 'Save service' }),
});

captureScreen('maintenance-service', {
  path,
  open: page =>
    page
      .getByRole('button', { name: /mi Oil change$/ })
      .first()
      .click(),
  filled: page => page.getByRole('button', { name: 'Delete from history' }),
});
