export * from './use-invitation-wording';
export * from './use-staff';
