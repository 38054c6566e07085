import type { Page } from '@playwright/test';
import { expect } from '../../support';
import { findAccessibilityViolations } from '../../support/pages';

// Script-driven animations and WebGL frames fire no event when they finish.
const TRANSITION_MS = 400;
const MAP_RENDER_MS = 1500;

// The live demo raises alerts at any time, and their toast would cover the screen.
const HIDE_TOASTS_CSS =
  '[data-testid="toastAnimatedContainer"] { display: none !important; }';

/** Also waits for a map's worker, which cannot load once the browser is offline. */
export async function waitForRendering(page: Page) {
  await page.waitForTimeout(TRANSITION_MS);
  if (await page.locator('canvas').first().isVisible()) {
    await expect.poll(() => page.workers()).not.toEqual([]);
    await page.waitForTimeout(MAP_RENDER_MS);
  }
}

/** Saves the screenshot and runs axe. A violation fails the test at its end. */
export async function saveScreenshot(page: Page, filePath: string) {
  await page.addStyleTag({ content: HIDE_TOASTS_CSS });
  await waitForRendering(page);
  await page.screenshot({ path: filePath });
  expect.soft(await findAccessibilityViolations(page), filePath).toEqual([]);
}
