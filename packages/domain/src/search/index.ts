export * from './find-guests';
export * from './found-guests';
export * from './highlight';
