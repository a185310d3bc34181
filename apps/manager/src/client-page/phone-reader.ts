export { normalizePhone } from '@guestlist/domain';
export { readTypedParty } from '@guestlist/sheets/typed-party';
