type Rule = readonly [spelling: RegExp, sound: string];

// Sounds are written in lower case, but for X (as in "shoe") and G (as in "go"), which later rules must not touch.

/** How a Brazilian reads the letters that languages disagree on. */
const PORTUGUESE: Rule[] = [
  [/ch(?=[^aeiouy]|$)/g, 'k'],
  [/s?ch/g, 'X'],
  [/x(?=[^aeiouy]|$)/g, 's'],
  [/x/g, 'X'],
  [/w(?=[aeiouyh])/g, 'v'],
];

/** How they are read in names from Italian, Spanish and English: Bianchi, Alex, Wilson, Juan, Bolaños. */
const FOREIGN: Rule[] = [
  [/sch/g, 'X'],
  [/c?ch/g, 'k'],
  [/x/g, 'ks'],
  [/gn/g, 'nh'],
  [/gli/g, 'lh'],
  [/^j(?=ua|av|im)|^h(?=[iy]a)/, 'r'],
  [/^([^aeiou]*r)[iy](?=an)/, '$1ai'],
  [/a[iy](?=[sz])/g, 'ei'],
  [/ee|ie$|ey$/g, 'i'],
  [/oo/g, 'u'],
  [/([aeiou])v(?=[aeiou])/g, '$1b'],
];

const SHARED: Rule[] = [
  [/y/g, 'i'],
  [/w/g, 'u'],
  [/ph/g, 'f'],
  [/sh/g, 'X'],
  [/[sx]?c(?=[ei])|t?z/g, 's'],
  [/qu(?=[ei])|[cq]/g, 'k'],
  [/g[uh](?=[ei])/g, 'G'],
  [/d?g(?=[ei])|dj/g, 'j'],
  [/G/g, 'g'],
  [/([ln])h(?=[aeiou])/g, '$1i'],
  [/h/g, ''],
  [/([a-zX])\1+/g, '$1'],
  // Letters that older or foreign spellings keep and speech drops: Baptista, Victor, Schmidt, Wellington.
  [/[pkdg]t/g, 't'],
  [/m(?![aeiou])/g, 'n'],
  [/([aeio])l(?![aeiou])/g, '$1u'],
  [/^s(?=[kpt])/, 'es'],
  [/ao$/, 'an'],
  // Vowels that sound alike beside another: Moraes, Manoel, Corrêa, Teixeira, Sousa.
  [/([ao])e(?=s$)/, '$1i'],
  [/o(?=[ae])/g, 'u'],
  [/ei?(?=[ao])/g, 'i'],
  [/ei(?=[rXj])/g, 'e'],
  [/ou(?=[rs])/g, 'o'],
  // A weak last vowel: Elisabete and Elizabeth, Nicole and Nicoly, Vinícius and Vinicios.
  [/(..[tdkfp])[ei]$/, '$1'],
  [/(...)e(s?)$/, '$1i$2'],
  [/(...)o(s?)$/, '$1u$2'],
];

const READ_TWO_WAYS = /[xwjhvy]|gn|gli|ee|oo|ie$|rian|ai[sz]/;

function rewrite(word: string, rules: readonly Rule[]): string {
  let sound = word;
  for (const [spelling, replacement] of rules) sound = sound.replace(spelling, replacement);
  return sound;
}

/** The ways a folded word may be said, the usual one first. Spellings that sound alike share at least one. */
export function soundsOf(word: string): string[] {
  const usual = usualSound(word);
  const foreign = READ_TWO_WAYS.test(word) ? rewrite(rewrite(word, FOREIGN), SHARED) : usual;
  return foreign === usual ? [usual] : [usual, foreign];
}

export function usualSound(word: string): string {
  return rewrite(rewrite(word, PORTUGUESE), SHARED);
}
