import path from 'node:path';
import type { Locator, Page, Route } from '@playwright/test';
import type { Credentials } from '../../../dev/client/accounts';
import type { DemoContext } from '../../../dev/demo/context';
import { DEMO_MEMBER, DEMO_OWNER } from '../../../dev/demo/logins';
import { ROOT_DIRECTORY } from '../../../dev/stack/settings';
import { expect, signIn, test, VIEWPORTS } from '../../support';
import { loadDemo } from './demo';
import { saveScreenshot, waitForRendering } from './saveScreenshot';

type State = 'filled' | 'loading' | 'empty' | 'error' | 'offline' | 'member';
type Locate = (page: Page) => Locator;

export type Screen = {
  /** Relative to /app/. */
  path?: string | ((demo: DemoContext) => string | Promise<string>);
  /** The demo owner by default. Null captures the screen signed out. */
  account?: null | ((demo: DemoContext) => Promise<Credentials>);
  /** Taps or types after the page loads. */
  open?: (page: Page, demo: DemoContext) => Promise<unknown>;
  /** Locates something that is visible once the screen is filled. */
  filled: Locate;
  /** The path of the GET request that the loading, empty and error states intercept. */
  request?: string | RegExp;
  /** The empty state's response to `request`. An empty list by default. */
  emptyBody?: object;
  /** The other states. Each has its own locator, or true for the default one. */
  states?: Partial<Record<Exclude<State, 'filled'>, Locate | true>>;
  /** Also captures the filled state on a narrow phone and a desktop. */
  isMain?: boolean;
};

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const DEFAULT_LOCATORS: Partial<Record<State, Locate>> = {
  loading: page => page.getByRole('progressbar'),
  error: page => page.getByRole('button', { name: /try again|retry/i }),
  offline: page => page.getByText(/^Offline –/),
};

async function interceptRequest(page: Page, screen: Screen, state: State) {
  const handlers: Partial<Record<State, (route: Route) => unknown>> = {
    loading: () => undefined,
    empty: route =>
      route.fulfill({ json: screen.emptyBody ?? { results: [], next: null } }),
    error: route =>
      route.fulfill({
        status: 500,
        json: { code: 'server_error', message: 'Something went wrong.' },
      }),
  };
  const handler = handlers[state];
  if (!handler) {
    return;
  }
  const { request } = screen;
  if (!request) {
    throw new Error(`The ${state} state needs the screen's "request" option`);
  }
  await page.route(
    ({ pathname }) =>
      typeof request === 'string'
        ? pathname === request
        : !pathname.startsWith('/app/') && request.test(pathname),
    route =>
      route.request().method() === 'GET' ? handler(route) : route.fallback(),
  );
}

async function openScreen(page: Page, screen: Screen, state: State) {
  const demo = await loadDemo();
  const screenPath =
    typeof screen.path === 'function' ? await screen.path(demo) : screen.path;
  await interceptRequest(page, screen, state);
  if (screen.account === null) {
    await page.goto(`./${screenPath ?? ''}`);
  } else {
    const account = (await screen.account?.(demo)) ?? DEMO_OWNER;
    await signIn(page, state === 'member' ? DEMO_MEMBER : account, screenPath);
  }
  await screen.open?.(page, demo);
}

async function waitForVisible(locator: Locator) {
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
}

async function showState(page: Page, screen: Screen, state: State) {
  await openScreen(page, screen, state);
  if (state === 'offline') {
    await waitForVisible(screen.filled(page));
    await page.waitForLoadState('networkidle');
    await waitForRendering(page);
    await page.context().setOffline(true);
  }
  const option = state === 'filled' ? screen.filled : screen.states?.[state];
  const locate =
    typeof option === 'function'
      ? option
      : (DEFAULT_LOCATORS[state] ?? screen.filled);
  await waitForVisible(locate(page));
}

/** Declares one test per state, which writes screenshots/<name>/<state>-<variant>.png. */
export function captureScreen(name: string, screen: Screen) {
  const states = ['filled', ...Object.keys(screen.states ?? {})] as State[];
  const getFilePath = (fileName: string) =>
    path.join(OUTPUT_DIRECTORY, name, `${fileName}.png`);

  for (const state of states) {
    test(`${name} ${state}`, async ({ page }) => {
      await showState(page, screen, state);
      await saveScreenshot(page, getFilePath(`${state}-light`));
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, getFilePath(`${state}-dark`));
    });
  }

  for (const size of screen.isMain ? (['narrow', 'desktop'] as const) : []) {
    test(`${name} ${size}`, async ({ page }) => {
      await page.setViewportSize(VIEWPORTS[size]);
      await showState(page, screen, 'filled');
      await saveScreenshot(page, getFilePath(`filled-${size}`));
    });
  }
}
