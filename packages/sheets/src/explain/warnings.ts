import { fold, type ReadingWarning, type ReadParty } from '@guestlist/domain';
import type { Applied } from '../apply/apply-layout';
import { rowSummary } from '../apply/source-rows';
import { looksLikePeople } from '../propose/columns/name-column';
import type { Profile } from '../propose/columns/profile';
import { hasKnownName } from '../propose/columns/shapes';
import type { Proposal } from '../propose/propose-layout';
import type { Draft } from '../propose/sheet-proposer';
import { shorten, SHOWN_LENGTH } from '../words/shorten';

export function warningsOf({ sheets }: Proposal, applied: Applied): ReadingWarning[] {
  const ofSheets = applied.sheets.flatMap(({ grid, layout, log }, place): ReadingWarning[] => {
    const draft = sheets[place]?.draft;
    if (!draft) return [];
    if (layout.used) return [...guesses(draft), ...log.warnings].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
    // A sheet that the producer left out was not decided here.
    return draft.decisions.length > 0
      ? [{ code: grid.hidden ? 'sheet_hidden' : 'sheet_skipped', sheet: grid.name }]
      : [];
  });
  return [...ofSheets, ...repeatedNames(applied.parties)];
}

function guesses({ layout: { name: sheet, headerRow }, surveys, decisions }: Draft): ReadingWarning[] {
  const asked = new Set(decisions.flatMap(({ topic }) => (topic.code === 'rows_are_guests' ? (topic.rows ?? []) : [])));
  return surveys.flatMap(({ name, columns, sorted }) => {
    const warnings = sorted.oddGuests
      .filter(({ number }) => asked.has(number))
      .map(({ number, cells }): ReadingWarning => ({
        code: 'maybe_heading',
        sheet,
        row: number,
        value: shorten(rowSummary(cells), SHOWN_LENGTH),
      }));
    if (headerRow === 0 && columns.length > 1) warnings.push({ code: 'no_header', sheet });
    const isCalledName = name?.clue.kind === 'name' || name?.clue.kind === 'firstName';
    if (
      name?.values.length &&
      (looksLikePeople(name) < (isCalledName ? 0 : 1) || name.clue.kind === 'field' || areThings(name))
    ) {
      warnings.push({ code: 'names_doubtful', sheet, column: shorten(name.title, SHOWN_LENGTH) });
    }
    return warnings;
  });
}

/** A list of gifts has a "name" too, but neither common names nor capitals after the first word. */
function areThings(name: Profile): boolean {
  return (
    name.values.length >= 20 && name.share(hasKnownName) < 0.1 && name.share((value) => / \p{Ll}{4}/u.test(value)) > 0.3
  );
}

/** Guests whose whole name and phone come twice. */
function repeatedNames(parties: ReadParty[]): ReadingWarning[] {
  const guests = new Set<string>();
  return parties.flatMap(({ personId, name, phone, sheet, row }): ReadingWarning[] => {
    if (personId || !name.includes(' ')) return [];
    const key = `${fold(name)} ${phone ?? ''}`;
    if (guests.has(key)) return [{ code: 'name_repeated', sheet, row, value: name }];
    guests.add(key);
    return [];
  });
}
