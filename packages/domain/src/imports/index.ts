export type { Cell, CellChange } from './cells';
export * from './import-record';
export * from './plan-import';
export * from './preview';
export * from './reading';
export * from './undo-import';
