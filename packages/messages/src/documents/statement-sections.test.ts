import {
  adjustmentKinds,
  bands,
  charges,
  closeStatementIntents,
  editIntents,
  statementOf,
  undoIntents,
  walkInIntents,
  type Intent,
} from '@guestlist/domain';
import { ListBench } from '@guestlist/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellText, statementSections, Wording, type Money } from '.';

const contract = { heads: 1, currency: 'BRL', headCents: 18_000, extraCents: 25_001, staffCents: 6_000 } as const;

function sectionsOf({ list }: ListBench) {
  return statementSections(statementOf(list)!, new Wording(list.setup, 'en'));
}

function printed(bench: ListBench, key: string) {
  const rows = sectionsOf(bench)
    .find((section) => section.key === key)
    ?.rows();
  return rows?.map(({ cells }) =>
    cells
      .map((cell) => cellText(cell, 'en'))
      .filter(Boolean)
      .join(' | '),
  );
}

test('an amendment shows each thing that changed, and never mixes currencies', () => {
  const bench = new ListBench();
  const adjust = (kind: 'deposit' | 'surcharge', cents: number, reason: string, id = bench.newId()) =>
    bench.apply([{ kind: 'adjustment.add', adjustment: { id, kind, cents, reason } }]);
  const cheque = bench.newId();
  bench.apply([{ kind: 'contract.edit', contract }]);
  adjust('deposit', 5_000, 'Cheque', cheque);
  bench.apply(closeStatementIntents(bench.list, bench.version));
  expect(printed(bench, 'amendment')).toBeUndefined();

  adjust('surcharge', 3_000, 'Glass');
  adjust('deposit', 3_000, 'Pix');
  expect(printed(bench, 'amendment')).toEqual([
    'Due at closing | R$130.00',
    'Surcharge: Glass | R$30.00',
    'Deposit paid: Pix | -R$30.00',
    'Amount due | R$130.00',
  ]);

  bench.apply([{ kind: 'adjustment.remove', adjustmentId: cheque }]);
  expect(printed(bench, 'bill')).toContain('Deposit removed after closing: Cheque | -R$50.00');
  expect(printed(bench, 'amendment')).toContain('Deposit removed after closing: Cheque | R$50.00');

  bench.apply([{ kind: 'contract.edit', contract: { ...contract, currency: 'USD' } }]);
  expect(printed(bench, 'amendment')!.join()).not.toContain('R$');
  expect(printed(bench, 'amendment')!.at(-1)).toBe('Amount due | $180.00');
  expect(statementOf(bench.list)!.amendment!.differenceCents).toBeUndefined();
});

test('the printed lines of a bill and of its amendment add up to their totals, whatever changed', () => {
  const moves = fc.array(fc.tuple(fc.nat(7), fc.nat(), fc.nat(99_999)), { maxLength: 15 });
  const property = fc.property(moves, moves, (beforeClosing, afterClosing) => {
    const bench = new ListBench();
    const { list } = bench;
    function play([kind, choice, cents]: [number, number, number]) {
      const pick = <Item>(items: readonly Item[]) => items[choice % items.length]!;
      const { adjustments, contract: terms } = list.setup.billing!;
      const person = pick([...list.parties()]);
      const price = pick(['headCents', 'extraCents', 'staffCents']);
      const options: Intent[][] = [
        walkInIntents({ id: bench.newId(), name: 'Otto', band: pick(bands), companions: [] }),
        undoIntents(person),
        editIntents([person.id], { charge: charges[cents % 4] }, bench.version),
        [
          {
            kind: 'adjustment.add',
            adjustment: { id: bench.newId(), kind: pick(adjustmentKinds), cents, reason: 'Why' },
          },
        ],
        [{ kind: 'adjustment.remove', adjustmentId: pick(adjustments)?.id ?? bench.newId() }],
        [{ kind: 'contract.edit', contract: { ...terms!, heads: cents % 4, [price]: cents } }],
        [{ kind: 'contract.edit', contract: { ...terms!, currency: pick(['BRL', 'BRL', 'USD'] as const) } }],
        [{ kind: 'event.edit', changes: { chargeRule: { ...list.setup.chargeRule, adult: pick(charges) } } }],
      ];
      bench.apply(options[kind]!);
    }
    bench.apply([
      { kind: 'contract.edit', contract },
      ...walkInIntents({ id: bench.newId(), name: 'Ana', companions: [] }),
    ]);
    beforeClosing.forEach(play);
    bench.apply(closeStatementIntents(list, bench.version));
    afterClosing.forEach(play);

    const totals = sectionsOf(bench)
      .filter(({ key }) => key === 'bill' || key === 'amendment')
      .map((section) => {
        const rows = section.rows();
        const amounts = rows.map(({ cells }) => cells.at(-1) as Money);
        expect(new Set(amounts.map(({ currency }) => currency)).size).toBe(1);
        const total = amounts.pop()!.cents * (rows.at(-1)!.cells[0] === 'To be refunded' ? -1 : 1);
        expect(amounts.reduce((sum, { cents }) => sum + cents, 0)).toBe(total);
        return total;
      });
    bench.apply([{ kind: 'statement.reopen' }]);
    expect(totals.at(-1)).toBe(statementOf(list)!.bill.dueCents);
  });
  fc.assert(property, { seed: 15, numRuns: 300 });
});

test("a supplier's companions eat at the supplier's price, unless they are babies or have a charge of their own", () => {
  const bench = new ListBench();
  const companions = ([{}, { band: 'infant' }, { charge: 'half' }] as const).map((each) => ({
    ...each,
    id: bench.newId(),
  }));
  bench.apply([
    { kind: 'contract.edit', contract },
    ...walkInIntents({ id: bench.newId(), name: 'DJ', charge: 'staff', companions }),
  ]);
  expect(printed(bench, 'bill')).toContain("Suppliers' meals | 2 | R$60.00 | R$120.00");
  expect(
    statementOf(bench.list)!
      .walkIns.map(({ charge }) => charge)
      .sort(),
  ).toEqual(['free', 'half', 'staff', 'staff']);
});
