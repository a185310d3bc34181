export * from './use-draft';
export * from './use-leaving';
