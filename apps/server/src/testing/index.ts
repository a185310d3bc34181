export * from '../rsvp/testing/mock-whatsapp';
export * from '../rsvp/testing/rsvp-desk';
export * from './api-user';
export * from './test-database';
export * from './test-server';
