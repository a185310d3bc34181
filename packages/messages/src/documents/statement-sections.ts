import { charges, eventDateTime, signedCents, type Bill, type PersonLine, type Statement } from '@guestlist/domain';
import { figure, words, type Money, type Row, type Section } from './section';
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

function billSection({ bill, amendment }: Statement, say: Wording): Section {
  const { t } = say;
  const { contract } = bill;
  const line = (item: string, quantity: number, price: number, cents: number): Row => ({
    cells: [item, quantity, moneyOf(bill, price), moneyOf(bill, cents)],
  });
  // An amended statement must not show two amounts due.
  const { label, amount } = amendment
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
      line(t('bill.contracted'), contract.heads, contract.headCents, bill.contractedCents),
      line(t('bill.extras'), bill.extraHeads, contract.extraCents, bill.extrasCents),
      line(t('bill.suppliers'), bill.people.staff, contract.staffCents, bill.suppliersCents),
      ...bill.adjustments.map((each) => ({
        cells: [`${t(`adjustment.${each.kind}`)}: ${each.reason}`, '', '', moneyOf(bill, signedCents(each))],
      })),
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
      words(t('column.time'), 1.3),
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

function amendmentSections({ bill, amendment }: Statement, say: Wording): Section[] {
  if (!amendment) return [];
  const { t } = say;
  const [from, to] = [bill.equivalentHeads, amendment.bill.equivalentHeads];
  const { label, amount } = balanceOf(amendment.bill, say);
  const change: Section = {
    key: 'amendment',
    title: t('section.amendment'),
    note: from === to ? undefined : t('bill.amendedHeads', { from, to }),
    columns: [words(t('column.item'), 3), figure(t('column.amount'))],
    rows: () => [
      { cells: [t('bill.atClosing'), moneyOf(bill, bill.dueCents)] },
      { cells: [t('bill.since'), moneyOf(amendment.bill, amendment.differenceCents)] },
      { cells: [label, amount], style: 'total' },
    ],
  };
  return amendment.people.length > 0 ? [change, admissionsSection('late', amendment.people, say)] : [change];
}

export function statementSections(statement: Statement, say: Wording): Section[] {
  return [
    headsSection(statement.bill, say),
    billSection(statement, say),
    ...amendmentSections(statement, say),
    admissionsSection('walkIns', statement.walkIns, say),
  ];
}
