import type { Language } from '@guestlist/domain';
import { cityNames } from '@guestlist/messages/city-names';
import { getCountries } from 'libphonenumber-js/max';

/** "São Paulo · Horário de Brasília" for America/Sao_Paulo. The city leads, so that typing it finds it in a menu. */
export function timeZoneName(timeZone: string, language: Language): string {
  const place = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  const city = cityNames[language][place] ?? place.replaceAll('_', ' ');
  const parts = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  const name = parts.find(({ type }) => type === 'timeZoneName')?.value;
  return name ? `${city} · ${name}` : city;
}

export function timeZoneOptions(timeZones: Iterable<string>, language: Language): { value: string; label: string }[] {
  const { compare } = new Intl.Collator(language);
  const options = [...new Set(timeZones)].map((value) => ({ value, label: timeZoneName(value, language) }));
  return options.sort((a, b) => compare(a.label, b.label));
}

/** Nothing in a browser that cannot list a country's zones. */
export function countryOf(timeZone: string): string | undefined {
  return getCountries().find((region) => {
    const locale: Intl.Locale & { getTimeZones?(): string[] | undefined } = new Intl.Locale('und', { region });
    return locale.getTimeZones?.()?.includes(timeZone);
  });
}
