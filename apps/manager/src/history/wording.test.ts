import { checkInIntents, letInAnywayIntents, undoIntents, type OperationEntry } from '@guestlist/domain';
import { ListBench } from '@guestlist/domain/testing';
import { expect, test } from 'vitest';
import { Wording } from './wording';

const entry = (operation, personIds: string[] = [], replaced = []): OperationEntry => {
  return { type: 'operation', id: operation.deviceOpId, at: 0, by: 'Paula', operation, personIds, replaced };
};

test('check-ins that do not count say why', () => {
  const bench = new ListBench();
  const { id } = bench.add('Marina Costa');
  const marina = () => bench.list.person(id)!;
  for (const next of [() => checkInIntents([marina()]), () => undoIntents(marina())]) bench.apply(next());
  for (const next of [() => checkInIntents([marina()]), () => letInAnywayIntents(marina())]) bench.apply(next());

  const lines = (language) =>
    marina().entries.map(({ id: deviceOpId, action }) => {
      const operation = { kind: 'attendance', deviceOpId, personId: id, action };
      const { headline, mark } = new Wording(bench.list, language).of(entry(operation, [id]));
      return mark ? `${headline} [${mark}]` : headline;
    });
  expect(lines('en')).toEqual([
    'Checked in Marina Costa [Undone]',
    'Undid the check-in of Marina Costa',
    'Checked in Marina Costa',
    'Checked in Marina Costa [Already inside: not counted]',
  ]);
  expect(lines('pt-BR')[1]).toBe('Desfez o check-in de Marina Costa');
});

test('values are shown as the screens show them, and times on the clock of the event', () => {
  const bench = new ListBench();
  const { id: personId } = bench.add('Marina Costa');
  const wording = new Wording(bench.list, 'pt-BR');
  const replaced = [
    { personId, field: 'phone', from: null, to: '+5551999990000' },
    { personId, field: 'rsvp', from: 'none', to: 'confirmed' },
    { personId, field: bench.newId(), from: 'child', to: null },
  ];
  expect(wording.of(entry({ kind: 'people.edit' }, [personId], replaced)).details).toEqual([
    { label: 'Telefone', from: 'vazio', to: '(51) 99999-0000' },
    { label: 'RSVP', from: 'Pendente', to: 'Confirmado' },
    { label: 'Campo excluído', from: 'child', to: 'vazio' },
  ]);
  const changes = { clientClosesAt: Date.parse('2030-03-02T02:59:00Z'), clientHeadCap: 1200 };
  expect(wording.of(entry({ kind: 'event.edit', changes })).details).toEqual([
    { label: 'Prazo do cliente', to: '1 de mar. de 2030, 23:59' },
    { label: 'Limite de pessoas do cliente', to: '1.200' },
  ]);
});
