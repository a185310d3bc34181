/** What it costs to write an unrelated letter, or to leave one out. Other changes are priced against it. */
export const FULL_CHANGE = 10;
const SWAP = 5;
/** A last "a" tells Paula from Paulo, and Alícia from Alice. */
const OTHER_ENDING = 3;

/** Letters that stand in for one another, in a name spelled by ear or by taste. Later lines win. */
const STAND_INS: [groups: string, cost: number][] = [
  ['bp bv dt fv gc gk lr', 8],
  ['aeiouy', 6],
  ['eiy ou lu', 4],
  ['csz sx ckq gj mn uw vw', 3],
  ['iy', 1],
];

const A = 'a'.charCodeAt(0);
const LETTERS = 26;
const replacements = new Uint8Array(LETTERS * LETTERS).fill(FULL_CHANGE);
for (const [groups, cost] of STAND_INS) {
  for (const group of groups.split(' ')) {
    for (const x of group) for (const y of group) replacements[placeOf(x.charCodeAt(0), y.charCodeAt(0))] = cost;
  }
}

function placeOf(x: number, y: number): number {
  return x < A || y < A || y >= A + LETTERS ? -1 : (x - A) * LETTERS + y - A;
}

const isVowel = (letter: string): boolean => letter !== '' && 'aeiouy'.includes(letter);

/** The less a letter is heard, the less it costs to leave out. */
function omissionCost(word: string, at: number): number {
  const letter = word.charAt(at);
  if (letter === 'h' || letter === word.charAt(at - 1)) return 2;
  if (isVowel(letter)) return isVowel(word.charAt(at - 1)) || isVowel(word.charAt(at + 1)) ? 4 : 5;
  if ('lmnrs'.includes(letter) && at > 0) return at === word.length - 1 ? 6 : 8;
  return FULL_CHANGE;
}

/** How far apart two folded words are as spellings of one name. Past `limit` it gives up, and returns Infinity. */
export function spellingDistance(a: string, b: string, limit = Infinity): number {
  const omitted: number[] = [];
  let row = [0];
  for (let j = 0; j < b.length; j++) row.push((row[j] as number) + (omitted[j] = omissionCost(b, j)));

  let above: number[] = [];
  for (let i = 0; i < a.length; i++) {
    const letter = a.charCodeAt(i);
    const without = omissionCost(a, i);
    let least = (row[0] as number) + without;
    const next = [least];
    for (let j = 0; j < b.length; j++) {
      const other = b.charCodeAt(j);
      const replaced = letter === other ? 0 : (replacements[placeOf(letter, other)] ?? FULL_CHANGE);
      const isSwapped = letter === b.charCodeAt(j - 1) && other === a.charCodeAt(i - 1);
      const cost = Math.min(
        (row[j] as number) + replaced,
        (row[j + 1] as number) + without,
        (next[j] as number) + (omitted[j] as number),
        isSwapped ? (above[j - 1] as number) + SWAP : Infinity,
      );
      next.push(cost);
      if (cost < least) least = cost;
    }
    if (least > limit) return Infinity;
    above = row;
    row = next;
  }
  const distance = (row[b.length] as number) + (a.endsWith('a') === b.endsWith('a') ? 0 : OTHER_ENDING);
  return distance > limit ? Infinity : distance;
}
