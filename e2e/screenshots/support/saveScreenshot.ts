import type { Page } from '@playwright/test';
import { expect } from '../../support';
import { findAccessibilityViolations } from '../../support/pages';

// Script-driven animations and WebGL frames fire no event when they finish.
const TRANSITION_MS = 400;
const MAP_RENDER_MS = 1500;

const MAP_CODE_PATTERN = /\/MapLibreSurface-/;
const TILE_PATTERN = /\/basemap\//;

// The live demo raises alerts at any time, and their toast would cover the screen.
const HIDE_TOASTS_CSS =
  '[data-testid="toastAnimatedContainer"] { display: none !important; }';

async function hasRequested(page: Page, urlPattern: RegExp) {
  const requests = await page.requests();
  return requests.some(request => urlPattern.test(request.url()));
}

/** A map's code, worker and tiles load after the screen, and cannot once it is offline. */
export async function waitForRendering(page: Page) {
  await page.waitForTimeout(TRANSITION_MS);
  if (await hasRequested(page, MAP_CODE_PATTERN)) {
    await expect.poll(() => hasRequested(page, TILE_PATTERN)).toBe(true);
    await page.waitForTimeout(MAP_RENDER_MS);
  }
}

/** Saves the screenshot and runs axe. A violation fails the test at its end. */
export async function saveScreenshot(page: Page, filePath: string) {
  await page.addStyleTag({ content: HIDE_TOASTS_CSS });
  await waitForRendering(page);
  expect.soft(await findAccessibilityViolations(page), filePath).toEqual([]);
  await page.screenshot({ path: filePath });
}
