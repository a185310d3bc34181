export * from './caterer-sections';
export * from './live-wording';
export * from './printed-breakdowns';
export * from './report-sections';
export * from './section';
export * from './statement-sections';
export * from './tick-lists';
export * from './wording';
