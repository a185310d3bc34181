export * from './live-wording';
export * from './paper-sections';
export * from './report-sections';
export * from './section';
export * from './statement-sections';
export * from './wording';
