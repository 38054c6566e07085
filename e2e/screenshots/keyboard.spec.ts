import type { Locator, Page } from '@playwright/test';
import { expect } from '../support';
import { captureScreen } from './support';

/** Presses Tab until the control has the focus, so that the capture shows its focus ring. */
function withFocusOn(locate: (page: Page) => Locator) {
  return {
    async open(page: Page) {
      await locate(page).waitFor();
      await expect(async () => {
        await page.keyboard.press('Tab');
        await expect(locate(page)).toBeFocused({ timeout: 1 });
      }).toPass({ intervals: [0] });
    },
    filled: locate,
  };
}

captureScreen('focus-row', {
  path: 'vehicles',
  ...withFocusOn(page => page.getByRole('button', { name: /^Pickup 1 / })),
});
captureScreen('focus-chip', {
  path: 'reports',
  ...withFocusOn(page => page.getByRole('radio', { name: 'Activity' })),
});
captureScreen('focus-select', {
  path: 'vehicles/new',
  ...withFocusOn(page => page.getByLabel('Fuel type')),
});
