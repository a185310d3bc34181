import {
  billedFor,
  billItems,
  charges,
  eventDateTime,
  signedCents,
  type Adjustment,
  type Amendment,
  type Bill,
  type BillChange,
  type BillItem,
  type PersonLine,
  type Statement,
} from '@guestlist/domain';
import { cellText, figure, times, words, type Money, type Row, type Section } from './section';
import { joined, type Wording } from './wording';

function moneyOf({ contract }: Bill, cents: number): Money {
  return { cents, currency: contract.currency };
}

/** The bill's last line, which is never a negative amount. */
export function balanceOf(bill: Bill, { t }: Wording): { label: string; amount: Money } {
  return { label: t(bill.dueCents < 0 ? 'bill.refund' : 'bill.due'), amount: moneyOf(bill, Math.abs(bill.dueCents)) };
}

export function closingText({ closed }: Statement, { t, setup, language }: Wording): string | undefined {
  return closed && t('bill.closed', { when: eventDateTime(closed.at, setup.timeZone, language), name: closed.by });
}

function headsSection({ people, equivalentHeads }: Bill, { t, term }: Wording): Section {
  const heads = { full: people.full, half: people.half / 2, free: 0, staff: 0 };
  const everyone = people.full + people.half + people.free + people.staff;
  return {
    key: 'heads',
    title: t('section.heads'),
    chief: 1,
    columns: [words(term('property.charge'), 3), figure(t('column.attended')), figure(t('bill.equivalent'), 2)],
    rows: () => [
      ...charges.map((charge) => ({ cells: [term(`charge.${charge}`), people[charge], heads[charge]] })),
      { cells: [term('counts.total'), everyone, equivalentHeads], style: 'total' },
    ],
  };
}

/** With no heads contracted, nobody is an extra. */
function itemLabel({ contract }: Bill, item: BillItem, { t }: Wording): string {
  return t(item === 'extras' && contract.heads === 0 ? 'bill.served' : `bill.${item}`);
}

function adjustmentLabel({ kind, reason }: Adjustment, isRemoved: boolean, { t }: Wording): string {
  return `${t(`${isRemoved ? 'removedAdjustment' : 'adjustment'}.${kind}`)}: ${reason}`;
}

/** `later` is the bill as it has come to stand, if this one was closed and then amended. */
function billSection(bill: Bill, say: Wording, later?: Bill): Section {
  const { t } = say;
  function itemRow(item: BillItem): Row {
    const { quantity, priceCents, cents } = billedFor(bill, item);
    return { cells: [itemLabel(bill, item, say), quantity, moneyOf(bill, priceCents), moneyOf(bill, cents)] };
  }
  function adjustmentRow(adjustment: Adjustment): Row {
    const isRemoved = later?.adjustments.every(({ id }) => id !== adjustment.id) ?? false;
    return { cells: [adjustmentLabel(adjustment, isRemoved, say), '', '', moneyOf(bill, signedCents(adjustment))] };
  }
  // An amended statement must not show two amounts due.
  const { label, amount } = later
    ? { label: t('bill.atClosing'), amount: moneyOf(bill, bill.dueCents) }
    : balanceOf(bill, say);
  return {
    key: 'bill',
    title: t('section.bill'),
    columns: [
      words(t('column.item'), 3),
      figure(t('column.quantity')),
      figure(t('column.price'), 1.2),
      figure(t('column.amount'), 1.5),
    ],
    rows: () => [
      ...billItems.filter((item) => item !== 'contracted' || bill.contract.heads > 0).map(itemRow),
      ...bill.adjustments.map(adjustmentRow),
      { cells: [label, '', '', amount], style: 'total' },
    ],
  };
}

function admissionsSection(key: 'walkIns' | 'late', lines: PersonLine[], say: Wording): Section {
  const { t, term } = say;
  return {
    key,
    title: t(`section.${key}`),
    chief: 1,
    columns: [
      words(term('property.name'), 3.5),
      times(t('column.time')),
      words(term('property.charge'), 1.3),
      words(t('column.admittedBy')),
      words(term('property.authorisedBy')),
    ],
    rows: () =>
      lines.map((line) => ({
        cells: [
          joined(say.name(line), line.deleted && t('mark.deleted')),
          say.arrival(line),
          term(`charge.${line.charge}`),
          line.servedBy ?? '',
          line.authorisedBy ?? (line.origin === 'walk_in' ? t('unstated') : ''),
        ],
      })),
  };
}

function changeLabel(change: BillChange, closed: Bill, bill: Bill, say: Wording): string {
  if (change.kind !== 'item') return adjustmentLabel(change.adjustment, change.kind === 'removed', say);
  const [from, to] = [closed, bill].map((each) => {
    const { quantity, priceCents } = billedFor(each, change.item);
    return [quantity, moneyOf(each, priceCents)].map((cell) => cellText(cell, say.language)).join(' × ');
  });
  return say.t('bill.itemChanged', { item: itemLabel(bill, change.item, say), from, to });
}

function amendmentSection(closed: Bill, { bill, changes }: Amendment, say: Wording): Section {
  const { t } = say;
  const heading = { key: 'amendment', title: t('section.amendment') };
  if (bill.contract.currency !== closed.contract.currency) {
    const note = t('bill.currencyChanged', { from: closed.contract.currency, to: bill.contract.currency });
    return { ...billSection(bill, say), ...heading, note };
  }
  const [from, to] = [closed.equivalentHeads, bill.equivalentHeads];
  const { label, amount } = balanceOf(bill, say);
  return {
    ...heading,
    note: from === to ? undefined : t('bill.amendedHeads', { from, to }),
    columns: [words(t('column.item'), 3), figure(t('column.amount'))],
    rows: () => [
      { cells: [t('bill.atClosing'), moneyOf(closed, closed.dueCents)] },
      ...changes.map((change) => ({ cells: [changeLabel(change, closed, bill, say), moneyOf(bill, change.cents)] })),
      { cells: [label, amount], style: 'total' },
    ],
  };
}

export function statementSections({ bill, amendment, walkIns }: Statement, say: Wording): Section[] {
  return [
    headsSection(bill, say),
    billSection(bill, say, amendment?.bill),
    ...(amendment ? [amendmentSection(bill, amendment, say)] : []),
    ...(amendment?.people.length ? [admissionsSection('late', amendment.people, say)] : []),
    admissionsSection('walkIns', walkIns, say),
  ];
}
