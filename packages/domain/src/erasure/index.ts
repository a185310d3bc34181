export * from './erase-person';
export * from './erase-traces';
export * from '../model/properties';
export * from '../operations/protocol';
export { hasDeclined, rehearsedRsvpOf } from '../model/rsvp';
