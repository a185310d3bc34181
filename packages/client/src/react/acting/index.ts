export * from './double-tap';
export * from './feedback';
export * from './use-act';
export * from './use-server-act';
