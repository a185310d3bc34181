import type { PartyRule } from '@guestlist/domain';
import { isBlank, readRoleOrTick, readYesNo } from '../cells/answers';
import { shareOf, wordsOf } from '../words/words';
import type { SourceRow } from './source-rows';

const DITTO = /^(?:"|''|〃|idem|ditto|same|as above|mesm[ao]|acima)$/i;
const NO_KEY =
  /^(?:none|nenhuma?|ninguna?|sem (?:familia|grupo)|individual|avulso|solo|single|sozinh[ao]|outros?|others?)$/;
/** More rows than this with the key 0 have no key. */
const LARGEST_PARTY_ZERO = 6;

// Keys are folded words, so these cannot be one.
export const ABOVE = '<above>';
export const NEW = '<new>';

/** A key that the rows of a party share, `ABOVE`, `NEW`, or undefined where the rule says nothing of the row. */
export type PartyKey = string | undefined;

/** What a rule says of each row. `names` has the name in each. */
export function partyKeys(rows: SourceRow[], names: string[], { by, column = -1 }: PartyRule): PartyKey[] {
  if (by === 'row' || by === 'link') return [];
  if (by === 'gap') return rows.map(({ afterBlank }) => (afterBlank ? NEW : ABOVE));
  const texts = rows.map(({ cells }) => cells[column] ?? '');
  if (by === 'follower')
    return texts.map((text) => (isBlank(text) || readRoleOrTick(text) === 'guest' ? undefined : ABOVE));
  if (by === 'opener') {
    const doubleSpaced = shareOf(rows.slice(1), ({ afterBlank }) => afterBlank) > 0.8;
    const lastWord = (place: number): string | undefined =>
      wordsOf(names[place] ?? '')
        .split(' ')
        .at(-1);
    return texts.map((text, place) => {
      if (!isBlank(text) && !DITTO.test(text) && readYesNo(text) !== false) return NEW;
      // An empty row ends a party, unless the surname carries on.
      return rows[place]?.afterBlank && !doubleSpaced && lastWord(place) !== lastWord(place - 1) ? NEW : ABOVE;
    });
  }
  const zeroIsKey = texts[0] === '0' && texts.lastIndexOf('0') < LARGEST_PARTY_ZERO;
  const keys = texts.map((text) => (text === '0' && !zeroIsKey ? undefined : keyIn(text)));
  return by === 'key'
    ? keys
    : keys.map((key, place) => key && (key === ABOVE || key === keys[place - 1] ? ABOVE : NEW));
}

function keyIn(text: string): PartyKey {
  if (/^\d+$/.test(text)) return text;
  if (DITTO.test(text)) return ABOVE;
  const words = isBlank(text) ? '' : wordsOf(text);
  if (!words || NO_KEY.test(words)) return undefined;
  // Ids may differ by case alone.
  return /\d/.test(words) && /\p{Ll}.*\p{Lu}|\d\p{Lu}.*\p{Ll}/u.test(text.slice(0, 200)) ? `=${text}` : words;
}
