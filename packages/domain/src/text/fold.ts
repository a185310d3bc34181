/** Letters that Unicode does not split into a base and an accent. */
const UNSPLIT: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ı: 'i' };
const NOT_ASCII = /[^ -~]/;

/** Lower case without accents: the form in which text is compared. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđðßæœþı]/g, (letter) => UNSPLIT[letter] ?? letter);
}

/** "A" to "Z", or "#" for a name that starts with anything else. */
export function initialOf(name: string): string {
  const first = fold(name).charAt(0);
  return first >= 'a' && first <= 'z' ? first.toUpperCase() : '#';
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
