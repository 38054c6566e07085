import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { logIn, type Credentials } from '../../dev/client/accounts';
import { stack } from './factories';

const REFRESH_TOKEN_KEY = 'milepost.refreshToken';
const TARGET_SIZE_RULE = 'target-size';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Opens the app at `path`, relative to /app/, with a new sign-in. */
export async function signIn(page: Page, credentials: Credentials, path = '') {
  const { refreshToken } = await logIn(stack.url, credentials);
  // An init script would restore the token after a sign-out or a rotation.
  await page.context().setStorageState({
    cookies: [],
    origins: [
      {
        origin: stack.url,
        localStorage: [{ name: REFRESH_TOKEN_KEY, value: refreshToken }],
      },
    ],
  });
  await page.goto(`./${path}`);
}

/** WCAG 2.5.8 exempts map markers, which overlap wherever their positions require it. */
async function findSmallTargets(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withRules(TARGET_SIZE_RULE)
    .exclude('.maplibregl-marker')
    .analyze();
  return violations;
}

export async function findAccessibilityViolations(page: Page) {
  const results = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const violations = results.violations.filter(
    ({ id }) => id !== TARGET_SIZE_RULE,
  );
  if (violations.length < results.violations.length) {
    violations.push(...(await findSmallTargets(page)));
  }
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

export async function expectAccessible(page: Page) {
  expect(await findAccessibilityViolations(page), 'axe violations').toEqual([]);
}
