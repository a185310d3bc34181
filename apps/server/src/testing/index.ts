export * from './mail-server';
export * from './mock-whatsapp';
export * from './rsvp-desk';
export * from './api-user';
export * from './test-database';
export * from './test-server';
export * from './uplink';
