import './global.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Platform } from '../src/platform';
import { loadFonts } from './loadFonts';

export function renderApp(platform: Platform): void {
  loadFonts();
  createRoot(document.getElementById('root')!).render(
    <App platform={platform} />,
  );
}
