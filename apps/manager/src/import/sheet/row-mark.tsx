import { useTexts } from '@guestlist/client/react';
import type { Correction, ReviewedRow } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { sheetTexts } from '@guestlist/messages/sheets';
import type { ReactElement } from 'react';
import { withCorrection, type Reviewing } from '../draft';
import { MarkMenu, MenuChoice, MenuGroup } from './mark-menu';

const ROLES = ['guest', 'companion', 'heading', 'leftOut'] as const;

/** What a row became. */
export function RowMark({
  sheet,
  marked: {
    row,
    role,
    people: { length: people },
  },
  review,
  draft,
  onChange,
}: Reviewing & { sheet: string; marked: ReviewedRow }): ReactElement {
  const t = useTexts(importPageTexts);
  const sheetText = useTexts(sheetTexts);
  // Where lists stand side by side, a row's people are of several parties.
  const columns = review.sheets.find(({ name }) => name === sheet)?.columns ?? [];
  const isOneList = columns.filter(({ meaning, person = 1 }) => meaning === 'name' && person === 1).length < 2;
  const offer = (label: string, correction: Correction, chosen?: boolean): ReactElement => (
    <MenuChoice
      key={label}
      label={label}
      chosen={chosen}
      onChoose={() => onChange(withCorrection(draft, correction))}
    />
  );
  const items = (): ReactElement => (
    <>
      <MenuGroup title={t('rowMenu.is')}>
        {ROLES.map((each) =>
          offer(t(`rowMenu.${each}`), { kind: 'rows', sheet, rows: [row], role: each }, each === role),
        )}
        {offer(t('rowMenu.header'), { kind: 'headerRow', sheet, row })}
        {offer(t('rowMenu.last'), { kind: 'lastRow', sheet, row })}
      </MenuGroup>
      <MenuGroup title={t('rowMenu.names')}>
        {offer(sheetText('option.whole'), { kind: 'names', sheet, rows: [row], split: false })}
        {offer(sheetText('option.split'), { kind: 'names', sheet, rows: [row], split: true })}
      </MenuGroup>
      {people > 0 && isOneList && (
        <MenuGroup title={t('rowMenu.size')}>
          {offer(t('rowMenu.more'), { kind: 'sizes', sheet, sizes: [{ row, people: people + 1 }] })}
          {people > 1 && offer(t('rowMenu.fewer'), { kind: 'sizes', sheet, sizes: [{ row, people: people - 1 }] })}
        </MenuGroup>
      )}
    </>
  );
  return <MarkMenu subject={`${t('row')} ${row}`} mark={sheetText(`role.${role}`)} items={items} />;
}
