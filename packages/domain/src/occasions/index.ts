export * from './answer-counts';
export * from './list-at';
export * from './occasion-intents';
export * from './occasions';
export { hasAttendedAnyOccasion, standingAtAnyOccasion, withEachLog } from './places';
export { partyAt, personAt, setupAt } from './projection';
export * from './waiting-list';
