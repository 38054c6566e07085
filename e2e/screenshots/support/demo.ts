import { logIn } from '../../../dev/client/accounts';
import { loadDemoContext, type DemoContext } from '../../../dev/demo/context';
import { DEMO_OWNER } from '../../../dev/demo/logins';
import { stack } from '../../support';

export async function loadDemo(): Promise<DemoContext> {
  const { api } = await logIn(stack.url, DEMO_OWNER);
  return loadDemoContext(stack, api);
}
