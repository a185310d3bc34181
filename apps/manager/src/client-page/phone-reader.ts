export { normalizePhone } from '@guestlist/domain';
export { guestLines, readTypedParty } from '@guestlist/sheets/typed-party';
