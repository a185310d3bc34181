export * from '../model/host';
export type { HostChanges } from '../operations/edit-hosts';
export * from './host-counts';
export * from './host-labels';
export * from './quota';
export * from './quotas-read';
