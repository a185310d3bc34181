export * from './audience';
export * from './party-answer';
export * from './phone-key';
export * from './read-reply';
export * from './recorded-answers';
export * from './rsvp-counts';
export * from './rsvp-intents';
export * from './stages';
