export * from './use-billing-forms';
export * from './use-caveats';
export * from './use-has-passed';
export * from './use-live-notices';
export * from './use-statement-closing';
export * from './use-wording';
