export { expect } from '@playwright/test';

export * from './device';
export { test } from './fixtures';
export * from './members';
export * from './routes';
export * from './screenshots';
