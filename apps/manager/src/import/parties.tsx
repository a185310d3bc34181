import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import {
  fates,
  formatPhone,
  type Cell,
  type CellChange,
  type Fate,
  type ImportPreview,
  type PlannedPerson,
} from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { fieldLabel } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button } from '@mantine/core';
import { useMemo, useState, type ReactElement } from 'react';
import styles from './import.module.css';
import { LongTable, RowNumber, Section } from './section';

const OWN_COLUMNS = ['phone', 'table', 'rsvp'] as const;
const UNREMARKABLE: Record<string, Cell> = { band: 'adult', rsvp: 'none' };

type Shown = Fate | 'conflicts' | undefined;

interface RowProps {
  person: PlannedPerson;
  /** Given for a guest, not for a companion. */
  sheet?: string;
  fields: ImportPreview['fields'];
}

function PersonRow({
  person: { row, fate, cells, changes = [], conflicts = [] },
  sheet,
  fields,
}: RowProps): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const country = useEventState((state) => state.setup?.country ?? '');
  const labelOf = (field: string): string => fieldLabel(field, { fields }, language);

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
      <RowNumber sheet={sheet ?? ''} row={row} />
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

export function Parties({
  preview: { parties, tally, people, fields, sheets },
}: {
  preview: ImportPreview;
}): ReactElement | null {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const [wanted, setWanted] = useState<Shown>();
  const inConflict = useMemo(
    () => parties.flatMap((party) => party.people.filter(({ conflicts }) => conflicts)).length,
    [parties],
  );
  const filters = [
    { key: undefined, label: t('everyone'), count: people },
    ...fates.map((fate) => ({ key: fate, label: t(`tally.${fate}`), count: tally[fate] })),
    { key: 'conflicts' as const, label: t('conflicts'), count: inConflict },
  ].filter(({ count }) => count > 0);
  const shown = filters.find(({ key }) => key === wanted)?.key;
  const fits = ({ fate, conflicts }: PlannedPerson): boolean => (shown === 'conflicts' ? !!conflicts : fate === shown);
  const hasSheets = sheets.filter(({ used }) => used).length > 1;
  if (parties.length === 0) return null;
  return (
    <Section title={t('parties')} count={parties.length}>
      <div className={styles.line}>
        {filters.map(({ key, label, count }) => (
          <Button key={label} variant="default" size="xs" aria-pressed={key === shown} onClick={() => setWanted(key)}>
            {label} {count.toLocaleString(language)}
          </Button>
        ))}
      </div>
      <LongTable
        first={50}
        headers={[
          t('row'),
          word('property.name'),
          ...OWN_COLUMNS.map((field) => word(`property.${field}`)),
          t('details'),
          t('outcome'),
        ]}
        items={shown ? parties.filter((party) => party.people.some(fits)) : parties}
        rows={(party, index) =>
          party.people.map((person, at) => (
            <PersonRow
              key={`${index} ${at}`}
              person={person}
              fields={fields}
              sheet={at > 0 ? undefined : hasSheets ? party.sheet : ''}
            />
          ))
        }
      />
    </Section>
  );
}
