import './global.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Platform } from '../src/platform';

export function renderApp(platform: Platform): void {
  createRoot(document.getElementById('root')!).render(
    <App platform={platform} />,
  );
}
