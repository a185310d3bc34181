import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import {
  fates,
  formatPhone,
  type Cell,
  type CellChange,
  type ImportPreview,
  type PlannedPerson,
} from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { fieldLabel } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useMemo, useState, type ReactElement } from 'react';
import { Chips } from '../kit/chips';
import styles from './import.module.css';
import { LongTable, RowNumber, Section } from './section';

const OWN_COLUMNS = ['phone', 'table', 'rsvp'] as const;
const UNREMARKABLE: Record<string, Cell> = { band: 'adult', rsvp: 'none' };

const FILTERS = ['changes', 'conflicts', ...fates, 'everyone'] as const;
type Shown = (typeof FILTERS)[number];

function fits(shown: Shown, { fate, conflicts }: PlannedPerson): boolean {
  if (shown === 'conflicts') return conflicts !== undefined;
  if (shown === 'changes') return fate === 'added' || fate === 'updated' || conflicts !== undefined;
  return shown === 'everyone' || fate === shown;
}

interface RowProps {
  person: PlannedPerson;
  /** Given for a guest, not for a companion. */
  sheet?: string;
  preview: ImportPreview;
}

function PersonRow({
  person: { row, fate, cells, changes = [], conflicts = [] },
  sheet,
  preview,
}: RowProps): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const country = useEventState((state) => state.setup?.country ?? '');
  const labelOf = (field: string): string => fieldLabel(field, preview, language);

  function textOf(field: string, cell: Cell | null | undefined): string | undefined {
    if (typeof cell !== 'string') return cell ? t('yes') : undefined;
    if (field === 'phone') return formatPhone(cell, country);
    const isWorded = field === 'rsvp' || field === 'band' || field === 'charge';
    return isWorded ? word(`${field}.${cell}` as Parameters<typeof word>[0]) : cell;
  }
  const describe = (key: 'changed' | 'kept', { field, from, to }: CellChange): string =>
    t(key, { field: labelOf(field), from: textOf(field, from) ?? t('empty'), to: textOf(field, to) ?? t('empty') });
  const kept = conflicts.filter(({ field }) => !changes.some((change) => change.field === field));
  const stated = Object.entries(cells).filter(([field, cell]) => UNREMARKABLE[field] !== cell && labelOf(field));
  const details = stated.filter(([field]) => !['name', ...OWN_COLUMNS].includes(field));

  return (
    <tr data-companion={sheet === undefined || undefined}>
      <RowNumber preview={preview} sheet={sheet} row={row} />
      <td className={sheet === undefined ? styles.companion : styles.name}>
        {cells.name ?? <i>{word('unnamedSeat')}</i>}
      </td>
      {OWN_COLUMNS.map((field) => (
        <td key={field} className={styles.short}>
          {UNREMARKABLE[field] !== cells[field] && textOf(field, cells[field])}
        </td>
      ))}
      <td className={styles.faded}>
        {details.map(([field, cell]) => `${labelOf(field)}: ${textOf(field, cell)}`).join(' · ')}
        {changes.map((change) => (
          <p key={change.field} className={styles.change}>
            {describe('changed', change)}
          </p>
        ))}
        {kept.map((conflict) => (
          <p key={conflict.field} className={styles.conflict}>
            {describe('kept', conflict)}
          </p>
        ))}
      </td>
      <td className={styles.short} data-fate={fate}>
        {t(`fate.${fate}`)}
      </td>
    </tr>
  );
}

export function Parties({ preview }: { preview: ImportPreview }): ReactElement | null {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const { parties, people } = preview;
  const [wanted, setWanted] = useState<Shown>('changes');
  const counts = useMemo(() => {
    const everyone = parties.flatMap((party) => party.people);
    const countOf = (shown: Shown): [Shown, number] => [shown, everyone.filter((person) => fits(shown, person)).length];
    return new Map(
      FILTERS.map(countOf).filter(([shown, count]) => count > 0 && (shown === 'everyone' || count < people)),
    );
  }, [parties, people]);
  // A revised file opens on what it changes. A first one changes everything.
  const shown = counts.has(wanted) ? wanted : 'everyone';
  const labelOf = (key: Shown): string =>
    key === 'everyone' || key === 'changes' || key === 'conflicts' ? t(key) : t(`tally.${key}`);
  if (parties.length === 0) return null;
  return (
    <Section title={t('parties')} count={parties.length}>
      {counts.size > 1 && (
        <Chips
          label={t('outcome')}
          value={shown}
          options={[...counts.keys()]}
          describe={(key) => `${labelOf(key)} · ${word('people', { count: counts.get(key) })}`}
          onChange={setWanted}
        />
      )}
      <LongTable
        first={50}
        headers={[
          t('row'),
          word('property.name'),
          ...OWN_COLUMNS.map((field) => word(`property.${field}`)),
          t('details'),
          t('outcome'),
        ]}
        items={parties.filter((party) => party.people.some((person) => fits(shown, person)))}
        rows={(party, index) =>
          party.people.map((person, at) => (
            <PersonRow
              key={`${index} ${at}`}
              person={person}
              preview={preview}
              sheet={at > 0 ? undefined : party.sheet}
            />
          ))
        }
      />
    </Section>
  );
}
