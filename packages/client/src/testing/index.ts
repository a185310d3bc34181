export { storageVault } from '../storage-vault';
export * from './memory-storage';
