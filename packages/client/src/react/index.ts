export * from './acting';
export * from './client-context';
export * from './editing';
export * from './event-context';
export * from './language';
export * from './reports';
export * from './use-attention';
export * from './use-endpoint';
