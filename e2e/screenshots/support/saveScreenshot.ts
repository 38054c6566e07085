import type { Page } from '@playwright/test';
import { expect } from '../../support';
import { findAccessibilityViolations } from '../../support/pages';

// Script-driven animations and WebGL frames fire no event when they finish.
const TRANSITION_MS = 400;
const MAP_RENDER_MS = 1500;

/** Saves the screenshot and runs axe. A violation fails the test at its end. */
export async function saveScreenshot(page: Page, filePath: string) {
  const hasMap = await page.locator('canvas').first().isVisible();
  await page.waitForTimeout(hasMap ? MAP_RENDER_MS : TRANSITION_MS);
  // The live demo raises alerts, whose toast covers the screen and fails axe while it fades.
  await expect(
    page.getByTestId('toastAnimatedContainer').getByRole('status'),
  ).toBeHidden();
  expect.soft(await findAccessibilityViolations(page), filePath).toEqual([]);
  await page.screenshot({ path: filePath });
}
