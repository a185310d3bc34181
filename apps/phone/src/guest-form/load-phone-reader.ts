type PhoneReader = (text: string, country: string) => string | undefined;

/** The world's numbering plans are large, so the browser build loads them apart. Undefined if that fails. */
export function loadPhoneReader(): Promise<PhoneReader | undefined> {
  return import('./phone-reader').then(
    ({ normalizePhone }) => normalizePhone,
    () => undefined,
  );
}
