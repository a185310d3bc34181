import { exactly } from '../../words/words';
import * as H from './header-words';
import { readHeader, type HeaderClue, type HeaderKind } from './read-header';

// What headers suggest once they are read beside one another.

const IF_SO = '(?:(?:se sim|caso sim|if (?:yes|so)|si si) )?';
const HOW_MANY_OF_THEM = exactly(`${IF_SO}(?:[cq]uant[ao]s|how many)`);
const WHO_THEY_ARE = exactly(`${IF_SO}(?:quem|quien(?:es)?|whom?)(?: (?:e|sao|sera|is it|are they|will it be))?`);
const ABOUT_OTHERS = new Set<HeaderKind>(['companions', 'companionCount', 'childNames', 'children']);
const NAME_PARTS = new Set<HeaderKind>(['name', 'firstName', 'middleName', 'lastName']);

export function readHeaders(headers: string[]): HeaderClue[] {
  const clues = headers.map((header) => ({ ...readHeader(header) }));
  numberPeople(clues);
  followUp(clues, headers);
  ownDetails(clues);
  return clues;
}

/** What a header says besides which part of a name it holds: "driver" in "Driver's last name". */
export function whose({ words }: HeaderClue): string {
  return words.replace(
    /\b(?:first|last|middle|given|family|additional|full|[fl]?names?|(?:first|last|full|fore|sur)name|(?:sobre)?nomes?|nombres?|apell?idos?|primeiro|proprio|[pm]aterno|completo)\b| /g,
    '',
  );
}

/** Name columns that differ only by a number are one person each, and so is whatever else has that number. */
function numberPeople(clues: HeaderClue[]): void {
  const numberOf = ({ words }: HeaderClue): number => Number(/\b\d{1,2}\b/.exec(words)?.[0] ?? 1);
  const stemOf = ({ words }: HeaderClue): string => words.replace(/ ?\b\d{1,2}\b/, '');
  const stems = new Set(clues.filter((clue) => numberOf(clue) === 1).map(stemOf));
  const later = clues.filter((clue) => numberOf(clue) > 1 && stems.has(stemOf(clue)));
  const named = new Set(later.filter(({ kind }) => ['name', 'firstName', 'companions'].includes(kind)).map(numberOf));
  for (const clue of later) {
    if (clue.slot || !named.has(numberOf(clue))) continue;
    clue.slot = `companion ${numberOf(clue)}`;
    if (NAME_PARTS.has(clue.kind)) clue.kind = /^(?:name|first)/.test(clue.kind) ? 'companions' : 'companionLastName';
  }
}

/** After "Bringing anyone?", a bare "How many?" or "If so, what is the name?" is about them. */
function followUp(clues: HeaderClue[], headers: string[]): void {
  for (const [index, clue] of clues.entries()) {
    const before = clues[index - 1];
    if (!before || !ABOUT_OTHERS.has(before.kind) || clue.slot) continue;
    const areChildren = before.kind.startsWith('child');
    const isSecondName = clues.slice(0, index).some(({ kind }) => NAME_PARTS.has(kind));
    const asksName =
      clue.kind === 'name' && (H.BARE_NAME.test(clue.words) || /\?|^(?:se|if|si) /i.test(headers[index] ?? ''));
    if (WHO_THEY_ARE.test(clue.words) || (isSecondName && asksName && !clue.standIn)) {
      clue.kind = areChildren ? 'childNames' : 'companions';
      clue.slot = before.slot ?? (areChildren ? 'child ' : 'companion ');
    } else if (HOW_MANY_OF_THEM.test(clue.words)) clue.kind = areChildren ? 'children' : 'companionCount';
    // One header may span several columns of companions.
    else if (clue.kind === 'none' && before.slot)
      Object.assign(clue, { kind: before.kind, slot: `companion at ${index}` });
  }
}

/** An "Idade" after a child's name, or a second "Sobrenome" after a companion's, is about that person. */
function ownDetails(clues: HeaderClue[]): void {
  let person: HeaderClue | undefined;
  for (const [index, clue] of clues.entries()) {
    if (clue.kind === 'companions' || clue.kind === 'childNames') person = clue;
    if (!person || clue.slot || clue.kind === 'phone') continue;
    const isAge = clue.kind === 'band';
    const repeated = clues.some((other, at) => other.words === clue.words && (at < index || (at > index && isAge)));
    const isDetail = ['band', 'rsvp', 'lastName', 'field', 'unknown'].includes(clue.kind);
    if (!isDetail || !(repeated || (isAge && person.kind === 'childNames'))) person = undefined;
    else Object.assign(clue, { slot: person.slot, kind: clue.kind === 'lastName' ? 'companionLastName' : clue.kind });
  }
}
