import { tableLabel } from '@guestlist/domain';

/** Fewer digits are the end of a number, typed only to find it. */
const SHORTEST_PHONE = 8;
const NUMBER = /[+(]*\b\d[\d\s().-]*\b/;

/** A search is typed in lower case, and a name is not written so. */
function capitalised(name: string): string {
  const isParticle = (word: string): boolean => /^(d[aeo]s?|e)$/.test(word);
  return name.replace(/\S+/g, (word) => (isParticle(word) ? word : word.charAt(0).toUpperCase() + word.slice(1)));
}

/** What a search that found nobody tells of the walk-in. A number is never a name, and "mesa 4" is neither. */
export function fromSearch(typed: string): { name: string; phone: string } {
  const number = NUMBER.exec(typed)?.[0] ?? '';
  const isPhone = number.replace(/\D/g, '').length >= SHORTEST_PHONE;
  const name = /^\d+$/.test(tableLabel(typed)) ? '' : typed.replace(number, '');
  return { name: capitalised(name.trim()), phone: isPhone ? number.trim() : '' };
}
