import { checkInIntents, everyoneIn } from '@guestlist/domain';
import { ListBench } from '@guestlist/domain/testing';
import { wordStatus } from './status-wording';

test("a party that came in one by one shows its guest's time", () => {
  const bench = new ListBench();
  const party = bench.add('Ana Reis', {}, [{ name: 'Alice Reis' }]);
  bench.now = Date.UTC(2030, 2, 9, 21, 15);
  bench.apply(checkInIntents([party]));
  bench.now = Date.UTC(2030, 2, 9, 22, 40);
  bench.apply(checkInIntents(party.companions));
  expect(wordStatus(everyoneIn(bench.list.party(party.id)!), 'UTC', 'en').text).toBe('Present 21:15');
});
