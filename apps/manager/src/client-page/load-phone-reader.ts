import type { normalizePhone } from '@guestlist/domain';

/** The world's numbering plans are a third of the page, so they are fetched apart. Nothing comes if that fails. */
export function loadPhoneReader(): Promise<typeof normalizePhone | undefined> {
  return import('./phone-reader').then(
    (reader) => reader.normalizePhone,
    () => undefined,
  );
}
