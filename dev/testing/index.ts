export * from './actions';
export * from './createServer';
export * from './createTestPlatform';
export * from './fixtures';
export * from './InMemoryServer';
export * from './renderApp';
