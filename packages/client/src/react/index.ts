export * from './client-context';
export * from './event-context';
export * from './language';
export * from './use-endpoint';
