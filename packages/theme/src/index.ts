export * from './colours';
export * from './scales';
