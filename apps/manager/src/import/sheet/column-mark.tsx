import { useTexts } from '@guestlist/client/react';
import { columnMeanings, type ColumnMeaning, type ReadColumn } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { sheetTexts } from '@guestlist/messages/sheets';
import type { ReactElement } from 'react';
import { lastSaid, withCorrection, type Reviewing } from '../draft';
import { MarkMenu, MenuChoice, MenuGroup } from './mark-menu';
import styles from './sheet.module.css';

const GROUPS = ['names', 'companions', 'party', 'details', 'other'] as const;
/** A meaning that is in no group here is one of the `details`. */
const GROUPED: Partial<Record<(typeof GROUPS)[number], ColumnMeaning[]>> = {
  names: ['name', 'firstName', 'middleName', 'lastName', 'standInName'],
  companions: ['companions', 'companionLastName', 'childNames', 'companionCount', 'partySize', 'adults', 'children'],
  party: ['household', 'label', 'companionOf', 'group', 'hostId'],
  other: ['field', 'ignore'],
};
/** Only our own exports have these, and there they are found unaided. */
const NOT_OFFERED: ColumnMeaning[] = ['partyId', 'personId'];
const FEWEST_OWNERS = 2;

function groupOf(meaning: ColumnMeaning): (typeof GROUPS)[number] {
  return GROUPS.find((group) => GROUPED[group]?.includes(meaning)) ?? 'details';
}

interface Props extends Reviewing {
  sheet: string;
  column: ReadColumn;
  /** How many people a row may name in columns of their own. */
  owners: number;
}

/** What a column became, and whose it is. */
export function ColumnMark({ sheet, column, owners, ...reviewing }: Props): ReactElement {
  const t = useTexts(importPageTexts);
  const sheetText = useTexts(sheetTexts);
  const { draft, onChange } = reviewing;
  const occasion = useTexts(occasionWords)('occasion');
  const isOccasion = reviewing.review.occasions.some((each) => each.used && each.column === column.header);
  const place = { sheet, column: column.index };
  const { meaning, person: owner } = lastSaid(reviewing, 'column', place) ?? column;
  // Such a column is its person. Given another meaning, it must not stay that person's.
  const person = meaning === 'name' || meaning === 'companions' || meaning === 'childNames' ? undefined : owner;
  const say = (said: { meaning: ColumnMeaning } | { person: number | undefined }): void =>
    onChange(withCorrection(draft, { kind: 'column', ...place, meaning, person, ...said }));
  const whose = (nth?: number): string =>
    nth === undefined ? t('owner.row') : nth === 1 ? t('owner.guest') : t('owner.companion', { number: nth - 1 });

  const items = (): ReactElement => (
    <div className={styles.groups}>
      {GROUPS.map((group) => (
        <MenuGroup key={group} title={t(`meanings.${group}`)}>
          {columnMeanings
            .filter((each) => groupOf(each) === group && !NOT_OFFERED.includes(each))
            .map((each) => (
              <MenuChoice
                key={each}
                label={sheetText(`meaning.${each}`)}
                chosen={each === meaning}
                onChoose={() => say({ meaning: each })}
              />
            ))}
        </MenuGroup>
      ))}
      <MenuGroup title={t('owner.title')}>
        {[undefined, ...Array.from({ length: Math.max(owners, FEWEST_OWNERS) }, (_, at) => at + 1)].map((nth) => (
          <MenuChoice key={nth ?? 0} label={whose(nth)} chosen={nth === person} onChoose={() => say({ person: nth })} />
        ))}
      </MenuGroup>
      <MenuGroup title={t('emptyCells.title')}>
        <MenuChoice
          label={t('emptyCells.fillDown')}
          chosen={column.fillDown}
          onChoose={() => onChange(withCorrection(draft, { kind: 'fillDown', ...place, fill: !column.fillDown }))}
        />
      </MenuGroup>
    </div>
  );
  return (
    <>
      <MarkMenu
        subject={t('meaningOf', { subject: column.header })}
        mark={isOccasion && meaning === 'field' ? occasion : sheetText(`meaning.${meaning}`)}
        items={items}
      />
      {person !== undefined && <small>{whose(person)}</small>}
      {column.fillDown && <small>{t('emptyCells.fillDown')}</small>}
    </>
  );
}
