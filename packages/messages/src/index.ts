export * from './define-texts';
export * from './translator';
