import { ENGLISH_NICKNAMES, PORTUGUESE_NICKNAMES, SPANISH_NICKNAMES } from './nickname-table';
import { usualSound } from './sounds';

const DIMINUTIVE = /^(.{2,}?)(?:z?inh([oa])s?|z?ao|c?it([oa]))$/;
const SHORTEST_STEM = 3;

/** Very short nicknames go by their spelling, or Zé would be Cé. */
const nicknameKey = (word: string, sound: string): string => (word.length < 4 ? word : sound);

let givenNamesByNickname: Map<string, string[]> | undefined;

function readTables(): Map<string, string[]> {
  const givenNames = new Map<string, string[]>();
  for (const line of [PORTUGUESE_NICKNAMES, SPANISH_NICKNAMES, ENGLISH_NICKNAMES].join(';').split(';')) {
    const [given = '', ...nicknames] = line.trim().split(/[:\s]+/);
    const sound = usualSound(given);
    for (const nickname of nicknames) {
      const key = nicknameKey(nickname, usualSound(nickname));
      givenNames.set(key, [...(givenNames.get(key) ?? []), sound]);
    }
  }
  return givenNames;
}

/** Pedrinho is Pedro, Marquinhos is Marcos, Rafaelzinho is Rafael and Juanita is Juana. */
function withoutDiminutive(word: string): string[] {
  const [, stem = '', portuguese, spanish] = DIMINUTIVE.exec(word) ?? [];
  if (stem.length < SHORTEST_STEM) return [];
  const vowel = portuguese ?? spanish ?? 'o';
  const hard = stem.replace(/qu$/, 'c').replace(/gu$/, 'g');
  return [stem, `${stem}e`, hard + vowel, `${hard}${vowel}s`, `${stem}i${vowel}`];
}

/** The sounds of the given names that a word may be short for. */
export function givenNamesOf(word: string, sound: string): string[] {
  const table = (givenNamesByNickname ??= readTables());
  const givenNames = table.get(nicknameKey(word, sound)) ?? [];
  const plain = withoutDiminutive(word).flatMap((form) => {
    const formSound = usualSound(form);
    return [formSound, ...(table.get(nicknameKey(form, formSound)) ?? [])];
  });
  return plain.length === 0 ? givenNames : [...new Set([...givenNames, ...plain])];
}
