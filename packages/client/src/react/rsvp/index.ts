export * from './use-awaited-guests';
export * from './use-own-whatsapp';
export * from './use-pending-guests';
export * from './use-recipient-choice';
export * from './use-reply-settling';
export * from './use-rsvp-send';
export * from './use-rsvp-status';
export * from './use-rsvp-wording';
