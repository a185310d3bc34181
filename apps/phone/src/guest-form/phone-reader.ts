export { normalizePhone } from '@guestlist/domain/phones';
