import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../dev/testing';

test.each([
  ['settings', 'More'],
  ['alerts/unknown', 'Alerts'],
  ['vehicles/new', 'Vehicles'],
])('Back from a link to %s opens the %s tab', async (path, tab) => {
  await renderApp({ path });

  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: tab })).toBeSelected();
});
