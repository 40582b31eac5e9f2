export { expect } from '@playwright/test';

export * from './controls';
export * from './device';
export { test } from './fixtures';
export * from './members';
export * from './navigation';
export * from './routes';
export * from './screenshots';
