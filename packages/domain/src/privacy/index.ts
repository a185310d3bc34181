export * from './field-access';
export * from './masks';
export * from './sensitive';
