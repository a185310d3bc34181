/** How much of a cell a warning or a question shows. */
export const SHOWN_LENGTH = 160;

/** At most `length` units, and storable: no half of a surrogate pair. */
export function shorten(text: string, length: number): string {
  const cut = text.length > length ? `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '')}…` : text;
  return /[\uD800-\uDFFF]/.test(cut) ? cut.replace(/\p{Surrogate}/gu, '\uFFFD') : cut;
}
