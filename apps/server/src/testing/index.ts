export * from './api-user';
export * from './test-database';
export * from './test-server';
