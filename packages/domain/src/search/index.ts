export * from './find-guests';
export * from './found-guests';
export { highlightParts } from './highlight';
export * from './similar-names';
export { warmSearch } from './word-index';
