export { expect } from '@playwright/test';
export * from './factories';
export * from './fixtures';
export * from './pages';
export * from './viewports';
