export * from './drawing';
export * from './geometry';
export * from './pairs';
export * from './room';
export * from './rest-to-seat';
export { seatTheRest } from '../seating/seat-the-rest';
export type * from '../seating/seating-problem';
