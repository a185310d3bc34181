/**
 * Area code and number from digits written for Brazil, without the country code. `groups` are the runs of digits as
 * they were typed.
 */
export function brazilianNumber(digits: string, groups: string[]): string | undefined {
  // A long-distance call starts with 0, then perhaps a carrier's two digits.
  const number = /^(?:0(?:\d\d)??)?([1-9]\d{9,10})$/.exec(digits)?.[1];
  if (number?.length !== 10) return number;
  if (groups.slice(-3).map(lengthOf).join() === '3,3,4' && groups.at(-3)?.[0] !== '0') return undefined;
  if (number.charAt(2) < '6') return number;
  // WhatsApp still writes many mobiles as 55, the area code and eight digits.
  const fromWhatsApp = groups.join('') === `55${number}` && (groups.at(-1)?.length ?? 0) >= 8;
  return fromWhatsApp || showsEightDigits(groups) ? `${number.slice(0, 2)}9${number.slice(2)}` : undefined;
}

function lengthOf(group: string): number {
  return group.length;
}

/**
 * Tells a mobile from before the ninth digit (9999-0000) from a present one that lost a digit (99999-000). An unbroken
 * run shows neither, and may also be North American.
 */
function showsEightDigits(groups: string[]): boolean {
  const [last = 0, previous = 0] = groups.map(lengthOf).reverse();
  return (last === 4 && (previous === 4 || previous >= 6)) || (last === 2 && previous === 2);
}
