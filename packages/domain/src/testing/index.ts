export * from './generate-guests';
export * from './list-bench';
