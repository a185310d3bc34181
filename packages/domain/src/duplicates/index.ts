export { likelyDuplicates, type LikelyDuplicate } from './likely-duplicates';
export * from './look-alike-walk-ins';
export * from './review';
