import { useEventState, useTexts } from '@guestlist/client/react';
import {
  partyRules,
  rowMarks,
  seatRules,
  separators,
  type Correction,
  type PartyRule,
  type ReadSheet,
} from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { sheetTexts } from '@guestlist/messages/sheets';
import type { ReactElement } from 'react';
import { Choice } from '../choice';
import { lastSaid, withCorrection, type Reviewing } from '../draft';
import { RowInput } from './row-input';
import styles from './sheet.module.css';

const SEPARATOR_NAMES = { ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'bar', none: 'none' } as const;

type Props = Reviewing & { sheet: ReadSheet };

function PartySettings({ sheet, ...reviewing }: Props): ReactElement {
  const t = useTexts(importPageTexts);
  const sheetText = useTexts(sheetTexts);
  const { name, columns } = sheet;
  const rule = lastSaid(reviewing, 'parties', { sheet: name })?.rule ?? sheet.parties;
  const say = (said: PartyRule): void =>
    reviewing.onChange(withCorrection(reviewing.draft, { kind: 'parties', sheet: name, rule: said }));
  const indexes = columns.map(({ index }) => index);
  const headerOf = (index?: number): string =>
    columns.find((each) => each.index === index)?.header ?? t('settings.byName');
  const likeliest =
    rule.column ?? columns.find(({ meaning }) => meaning === 'household' || meaning === 'label')?.index ?? indexes[0];
  return (
    <>
      <Choice
        label={t('settings.parties')}
        options={partyRules}
        describe={(by) => sheetText(`partyRule.${by}`)}
        value={rule.by}
        onChange={(by) => say(by === 'row' || by === 'gap' ? { by } : { by, column: likeliest })}
      />
      {rule.column !== undefined && (
        <Choice
          label={t('settings.partyColumn')}
          options={indexes}
          describe={headerOf}
          value={rule.column}
          onChange={(column) => say({ ...rule, column })}
        />
      )}
      {rule.by === 'link' && (
        <Choice
          label={t('settings.ids')}
          options={[undefined, ...indexes]}
          describe={headerOf}
          value={rule.ids}
          onChange={(ids) => say({ ...rule, ids })}
        />
      )}
    </>
  );
}

/** The corrections that are about a whole sheet. Those about one column or row are made in the table. */
export function Settings(props: Props): ReactElement {
  const t = useTexts(importPageTexts);
  const sheetText = useTexts(sheetTexts);
  const isInBrazil = useEventState((state) => state.setup?.country === 'BR');
  const { review, draft, onChange } = props;
  const { name: sheet, headerRow = 0, lastRow = 0, seats } = props.sheet;
  const say = (correction: Correction): void => onChange(withCorrection(draft, correction));

  /** A point that the reader settles by itself until the producer does. */
  const eitherWay = (
    label: string,
    [yes, no]: [string, string],
    said: boolean | undefined,
    saying: (answer: boolean) => Correction,
  ): ReactElement => (
    <Choice
      key={label}
      label={label}
      options={said === undefined ? [undefined, true, false] : [true, false]}
      describe={(answer) => (answer === undefined ? t('settings.automatic') : answer ? yes : no)}
      value={said}
      onChange={(answer) => say(saying(answer ?? false))}
    />
  );

  return (
    <div className={styles.settings}>
      <RowInput
        label={t('settings.headerRow')}
        placeholder={sheetText('option.noHeader')}
        row={headerRow}
        onEnter={(row) => say({ kind: 'headerRow', sheet, row })}
      />
      <RowInput
        label={t('settings.lastRow')}
        placeholder={t('settings.toTheEnd')}
        row={lastRow}
        onEnter={(row) => say({ kind: 'lastRow', sheet, row })}
      />
      {review.separator && (
        <Choice
          label={t('settings.separator')}
          options={separators}
          describe={(separator) => t(`separator.${SEPARATOR_NAMES[separator]}`)}
          value={lastSaid(props, 'separator')?.separator ?? review.separator}
          onChange={(separator) => say({ kind: 'separator', separator })}
        />
      )}
      <PartySettings {...props} />
      <Choice
        label={t('settings.seats')}
        options={seatRules}
        describe={(rule) => sheetText(`seatRule.${rule}`)}
        value={lastSaid(props, 'seats', { sheet })?.rule ?? seats}
        onChange={(rule) => say({ kind: 'seats', sheet, rule })}
      />
      {eitherWay(
        t('settings.names'),
        [sheetText('option.split'), sheetText('option.whole')],
        lastSaid(props, 'names', { sheet, rows: undefined })?.split,
        (split) => ({ kind: 'names', sheet, split }),
      )}
      {rowMarks
        .filter((mark) => mark === 'repeated' || !review.separator)
        .map((mark) =>
          eitherWay(
            t(`settings.${mark}`),
            [sheetText('option.keep'), sheetText('option.drop')],
            lastSaid(props, 'marked', { sheet, mark })?.keep,
            (keep) => ({ kind: 'marked', sheet, mark, keep }),
          ),
        )}
      {isInBrazil &&
        eitherWay(t('settings.ninthDigit'), [t('yes'), t('no')], lastSaid(props, 'ninthDigit')?.add, (add) => ({
          kind: 'ninthDigit',
          add,
        }))}
    </div>
  );
}
