export * from './erase-person';
export * from './erase-traces';
