export { likelyDuplicates, type LikelyDuplicate } from './likely-duplicates';
export { tellingWords } from './likeness';
export { lookAlikeWalkIns, type LookAlikeWalkIn } from './look-alike-walk-ins';
export * from './repeated-walk-ins';
export * from './review';
