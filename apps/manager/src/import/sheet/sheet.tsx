import { useLanguage, useTexts } from '@guestlist/client/react';
import { doorUseOf, rowFilters, type ReadSheet, type SheetView } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeAccountLine } from '@guestlist/messages/sheets';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Checkbox } from '@mantine/core';
import { SlidersHorizontal } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Chips } from '../../kit/chips';
import { lastSaid, withCorrection, type Reviewing } from '../draft';
import { Section } from '../section';
import { MarkedTable } from './marked-table';
import { Pages } from './pages';
import { Settings } from './settings';
import styles from './sheet.module.css';

const SIDES = ['result', 'file'] as const;

function SheetTabs({ sheet, ...reviewing }: Reviewing & { sheet: ReadSheet }): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const { review, draft, onChange, onView } = reviewing;
  const isUsed = lastSaid(reviewing, 'sheet', { sheet: sheet.name })?.used ?? sheet.used;
  function describe(name: string): string {
    const { used, hidden, people } = review.sheets.find((each) => each.name === name) ?? sheet;
    return [name, used ? word('people', { count: people }) : t(hidden ? 'sheet.hidden' : 'sheet.unused')]
      .filter(Boolean)
      .join(' · ');
  }
  function toggle(): void {
    onChange(withCorrection(draft, { kind: 'sheet', sheet: sheet.name, used: !isUsed }));
    onView({ sheet: sheet.name });
  }
  return (
    <div className={styles.bar}>
      <Chips
        label={t('sheet.tabs')}
        value={sheet.name}
        options={review.sheets.map(({ name }) => name)}
        describe={describe}
        onChange={(name) => onView({ sheet: name })}
      />
      <Checkbox label={t('sheet.use')} checked={isUsed} onChange={toggle} />
    </div>
  );
}

function Filters({ review: { page, account }, onView }: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const language = useLanguage();
  const { sheet, show, counts } = page;
  // A first file changes everything, so its changes are not worth a filter.
  const isUseful = (filter: (typeof rowFilters)[number]): boolean =>
    Boolean(counts[filter]) && (filter !== 'changes' || page.isRevision);
  const options = [...new Set([...rowFilters.filter(isUseful), show])];
  function describe(option: string): string {
    const filter = rowFilters.find((each) => each === option);
    if (filter) return `${t(`filter.${filter}`)} · ${counts[filter]?.toLocaleString(language)}`;
    const line = account.find(({ id }) => id === option);
    return line ? describeAccountLine({ ...line, rows: [] }, language) : t('filter.asked');
  }
  if (options.length < 2) return null;
  return (
    <Chips
      label={t('filter.label')}
      value={show}
      options={options}
      describe={describe}
      onChange={(chosen) => onView({ sheet, show: chosen })}
    />
  );
}

/** The producer's own sheet, each column and row marked with what it became. */
export function Sheet({ view, ...reviewing }: Reviewing & { view: SheetView }): ReactElement | null {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const notSent = useTexts(fieldTexts)('doorUse.none');
  const { sheets, page, fields, account, people } = reviewing.review;
  const [isAdjusting, setAdjusting] = useState(people === 0);
  const [side, setSide] = useState<(typeof SIDES)[number]>(people === 0 ? 'file' : 'result');
  const sheet = sheets.find(({ name }) => name === page.sheet);
  if (!sheet) return null;
  const described = fields.map((field) => {
    const about = [
      word(`fieldKind.${field.kind}`),
      field.isNew && t('newField'),
      doorUseOf(field) === 'none' && notSent,
    ];
    return `${field.label} (${about.filter(Boolean).join(', ').toLowerCase()})`;
  });
  const hint = [account.length === 1 && t('sheet.onePerRow'), t('sheet.hint')].filter(Boolean).join(' ');
  return (
    <Section title={t('sheet.title')} hint={hint}>
      {(sheets.length > 1 || !sheet.used) && <SheetTabs {...reviewing} sheet={sheet} />}
      <div className={styles.bar}>
        <Filters {...reviewing} />
        <Button
          variant="subtle"
          size="compact-sm"
          ml="auto"
          leftSection={<SlidersHorizontal size={16} />}
          aria-expanded={isAdjusting}
          onClick={() => setAdjusting(!isAdjusting)}
        >
          {t('settings.title')}
        </Button>
      </div>
      {isAdjusting && <Settings {...reviewing} sheet={sheet} />}
      <div className={styles.sides}>
        <Chips
          label={t('side.label')}
          value={side}
          options={SIDES}
          describe={(each) => t(`side.${each}`)}
          onChange={setSide}
        />
      </div>
      <div className={styles.scroller} data-side={side} key={[page.sheet, page.show, page.page].join()}>
        <MarkedTable {...reviewing} sheet={sheet} sought={view.row} />
      </div>
      <Pages {...reviewing} />
      {fields.length > 0 && (
        <small>
          {t('fields')} {described.join(' · ')}
        </small>
      )}
    </Section>
  );
}
