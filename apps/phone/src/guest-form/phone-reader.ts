export { normalizePhone } from '@guestlist/domain';
