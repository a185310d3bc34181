import { askedParty } from '@guestlist/domain';
import { EVENT_START, ListBench } from '@guestlist/domain/testing';
import { expect, test } from 'vitest';
import { messageWriter, wordsOf } from './texts/message-writer';

test("an invitation names the guest's other occasions, and none that they are left out of", () => {
  const bench = new ListBench();
  expect(wordsOf(bench.list.setup, 'invitation').text).not.toMatch(/occasions|ocasiões/);
  const [ana, bia] = [bench.add('Ana'), bench.add('Bia')];
  const dinner = { id: bench.newId(), name: 'Jantar', startsAt: EVENT_START - 86_400_000 };
  const ceremony = { id: bench.newId(), name: 'Cerimônia', venue: 'Matriz', startsAt: EVENT_START, everyone: true };
  bench.apply([
    { kind: 'occasion.add', occasion: ceremony },
    { kind: 'occasion.add', occasion: dinner },
    { kind: 'occasion.invite', occasionId: dinner.id, personIds: [ana.id], invited: true },
  ]);
  const { setup } = bench.list;
  const textFor = ({ id }) => messageWriter(setup, 'invitation', 'Lia')(askedParty(setup, bench.list.party(id))).text;
  expect(textFor(ana)).toMatch(/Jantar, .*; Cerimônia, .*\(Matriz\)/);
  expect(textFor(bia)).toContain('Cerimônia');
  expect(textFor(bia)).not.toContain('Jantar');
});
