import { execSync } from 'node:child_process';
import { getTestStack, ROOT_DIRECTORY } from '../../dev/stack/settings';

/** Builds in development mode, because only that build logs React's warnings. */
export default function buildWebClient() {
  execSync('npx vite build --mode development --config dev/vite.config.ts', {
    cwd: ROOT_DIRECTORY,
    env: { ...getTestStack().variables, NODE_ENV: 'development' },
    stdio: 'inherit',
  });
}
