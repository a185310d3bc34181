export type { Cell, CellChange } from './cells';
export * from './corrections';
export * from './explanation';
export * from './import-record';
export * from './layout';
export * from './plan-import';
export * from './preview';
export * from './reading';
export * from './undo-import';
