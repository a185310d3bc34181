export * from './client-context';
export * from './event-context';
export * from './language';
export * from './rsvp';
export * from './use-endpoint';
export * from './use-attention';
