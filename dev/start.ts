import { parseArgs } from 'node:util';
import { exitWithError } from './stack/errors';
import { prepareStack } from './stack/prepare';
import { getServerCommands, runCommands } from './stack/processes';
import { getDevStack } from './stack/settings';
import { parseDemoOptions } from './demo/options';

async function startDevStack() {
  const { values } = parseArgs({
    options: {
      vehicles: { type: 'string' },
      'history-days': { type: 'string' },
      'no-metro': { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  const demoOptions = parseDemoOptions(values.vehicles, values['history-days']);
  const stack = getDevStack();
  await prepareStack(stack, { shouldReset: values.reset });

  const commands = [
    ...getServerCommands(stack, { shouldWatch: true }),
    { name: 'web', command: 'vite --config dev/vite.config.ts' },
    {
      name: 'demo',
      command: `tsx dev/demo/main.ts ${demoOptions.vehicleCount} ${demoOptions.historyDays}`,
    },
  ];
  if (!values['no-metro']) {
    commands.push({
      name: 'metro',
      command: `react-native start --no-interactive --host ${stack.host} --port ${stack.metroPort}`,
    });
  }
  await runCommands(stack, commands);
}

startDevStack().catch(exitWithError);
