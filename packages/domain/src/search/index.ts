export * from './find-guests';
export * from './found-guests';
export { highlightParts, type TextPart } from './highlight';
export * from './similar-names';
export * from './sought';
export { warmSearch } from './word-index';
export { hostsMatching } from './match-hosts';
