// All that it takes to call a server. A laptop at the venue calls its home with it.
export { systemClock } from '../standard-platform';
export * from './api-error';
export * from './http';
export * from './next-batch';
