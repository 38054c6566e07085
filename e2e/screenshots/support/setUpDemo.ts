import { parseDemoOptions } from '../../../dev/demo/options';
import { startDemo } from '../../../dev/demo/startDemo';
import { getTestStack } from '../../../dev/stack/settings';

/** Seeds the demo and keeps it moving until Playwright calls the returned teardown. */
export default function setUpDemo() {
  const options = parseDemoOptions(undefined, process.env.HISTORY_DAYS);
  return startDemo(getTestStack(), options);
}
