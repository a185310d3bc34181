import { useTexts } from '@guestlist/client/react';
import { columnMeanings, type ColumnMeaning, type ReadColumn } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { sheetTexts } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Checkbox, NativeSelect } from '@mantine/core';
import type { ReactElement } from 'react';
import { withReading, type Editing } from './choices';
import styles from './import.module.css';
import { Section } from './section';

function Sheets({ preview: { sheets }, choices, onChange }: Editing): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const chosen = choices.sheets ?? sheets.filter(({ used }) => used).map(({ name }) => name);
  const toggle = (name: string): void =>
    onChange(
      withReading(choices, {
        sheets: chosen.includes(name) ? chosen.filter((each) => each !== name) : [...chosen, name],
      }),
    );
  return (
    <Section title={t('sheets')}>
      <div className={styles.choices}>
        {sheets.map(({ name, hidden, used, people }) => (
          <Checkbox
            key={name}
            label={name}
            description={used ? word('people', { count: people }) : hidden && t('hidden')}
            checked={chosen.includes(name)}
            onChange={() => toggle(name)}
          />
        ))}
      </div>
    </Section>
  );
}

function Column({ sheet, column, choices, onChange }: Editing & { sheet: string; column: ReadColumn }): ReactElement {
  const t = useTexts(importPageTexts);
  const sheetText = useTexts(sheetTexts);
  const { index, header, samples } = column;
  const set = choices.columns ?? [];
  const own = set.find((each) => each.sheet === sheet && each.index === index);
  const choose = (meaning: ColumnMeaning): void =>
    onChange(withReading(choices, { columns: [...set.filter((each) => each !== own), { sheet, index, meaning }] }));
  return (
    <li>
      <strong title={header}>{header}</strong>
      <NativeSelect
        my={4}
        aria-label={t('columns.meaning', { column: header })}
        value={own?.meaning ?? column.meaning}
        onChange={({ target }) => choose(target.value as ColumnMeaning)}
      >
        {columnMeanings.map((meaning) => (
          <option key={meaning} value={meaning}>
            {sheetText(`meaning.${meaning}`)}
          </option>
        ))}
      </NativeSelect>
      {samples.map((sample, at) => (
        <small key={at}>{sample}</small>
      ))}
    </li>
  );
}

export function Columns(editing: Editing): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const { sheets, fields } = editing.preview;
  const used = sheets.filter((sheet) => sheet.used);
  const described = fields.map(
    ({ label, kind, isNew }) =>
      `${label} (${word(`fieldKind.${kind}`).toLowerCase()}${isNew ? `, ${t('newField')}` : ''})`,
  );
  return (
    <>
      {(sheets.length > 1 || used.length === 0) && <Sheets {...editing} />}
      {used.map(({ name, columns }) => (
        <Section key={name} title={used.length > 1 ? t('columns.ofSheet', { sheet: name }) : t('columns.title')}>
          <ul className={styles.columns}>
            {columns.map((column) => (
              <Column key={column.index} sheet={name} column={column} {...editing} />
            ))}
          </ul>
        </Section>
      ))}
      {fields.length > 0 && (
        <p>
          <span className={styles.faded}>{t('fields')}</span> {described.join(' · ')}
        </p>
      )}
    </>
  );
}
