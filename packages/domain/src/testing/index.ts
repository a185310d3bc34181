export * from './generate-guests';
export * from './list-bench';
export * from './seating-cases';
export { seededRandom } from '../seeded-random';
