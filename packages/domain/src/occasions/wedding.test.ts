import * as v from 'valibot';
import { expect, test } from 'vitest';
import { countsByHost } from '../hosts';
import { billingForms, changedContractIntents, contractFormOf } from '../report/forms';
import { EVENT_START, ListBench } from '../testing/list-bench';
import { intentsAt, listAt, occasionsOf, occasionUnderWay, waitingListOf } from '.';

const HOUR_MS = 3_600_000;
const at = (hours) => EVENT_START + hours * HOUR_MS;

function wedding() {
  const bench = new ListBench();
  bench.now = at(-500);
  const [dinner, ceremony] = [bench.newId(), bench.newId()];
  bench.apply([
    { kind: 'event.edit', changes: { mainOccasionName: 'Party', endsAt: at(7) } },
    { kind: 'occasion.add', occasion: { id: dinner, name: 'Dinner', startsAt: at(-24), endsAt: at(-21) } },
    { kind: 'occasion.add', occasion: { id: ceremony, name: 'Ceremony', startsAt: at(-2), everyone: true } },
  ]);
  return { bench, dinner, ceremony };
}

test.each([
  [-20.5, 'Dinner'],
  [-18, 'Ceremony'],
  [-1.5, 'Ceremony'],
  [-0.5, 'Party'],
  [7.5, 'Party'],
  [9.5, 'Party'],
])('%s hours from the party, the door is at the %s', (hours, name) => {
  const { setup } = wedding().bench.list;
  expect(occasionsOf(setup).find(({ id }) => id === occasionUnderWay(setup, at(hours))).name).toBe(name);
});

test('a wedding put off by a week and an hour takes its occasions along, at their own hours', () => {
  const { bench } = wedding();
  bench.apply([{ kind: 'event.edit', changes: { startsAt: at(169) } }]);
  expect(occasionsOf(bench.list.setup).map(({ startsAt, endsAt }) => [startsAt, endsAt])).toEqual([
    [at(144), at(147)],
    [at(166), at(169)],
    [at(169), at(176)],
  ]);
});

test("what children pay at the dinner and at the party are two caterers' rules", () => {
  const { bench, dinner } = wedding();
  const form = billingForms({ heads: '', money: '', reason: '' }, bench.newId).contract;
  function save(occasionId, rule) {
    const { setup } = listAt(bench.list, occasionId);
    const changes = { heads: '50', head: '100', extra: '120', chargeRule: { ...setup.chargeRule, ...rule } };
    const typed = v.parse(form, { ...contractFormOf(setup, 'en'), ...changes });
    bench.apply(intentsAt(occasionId, changedContractIntents(typed, changes, setup)));
  }
  save(dinner, { child: 'free' });
  save(undefined, { teen: 'half' });
  expect(listAt(bench.list, dinner).setup.chargeRule).toMatchObject({ teen: 'full', child: 'free' });
  expect(bench.list.setup.chargeRule).toMatchObject({ teen: 'half', child: 'half' });
});

test("a plain no frees a host's place, and the next invited is that host's guest", () => {
  const { bench, ceremony } = wedding();
  const [bride, groom] = [bench.newId(), bench.newId()];
  bench.apply([
    { kind: 'host.add', host: { id: bride, name: 'Bride', quota: 1 } },
    { kind: 'host.add', host: { id: groom, name: 'Groom', quota: 1 } },
  ]);
  bench.add('Ana', { hostId: bride });
  const personIds = [bench.add('Rui', { hostId: groom }).id];
  bench.add('Bia', { hostId: bride, waiting: true });
  bench.add('Téo', { hostId: groom, waiting: true });
  const free = () => countsByHost(bench.list).map((counts) => counts.free);

  bench.apply([{ kind: 'rsvp.record', personIds, rsvp: 'declined' }]);
  expect(free()).toEqual([0, 1]);
  expect(waitingListOf(bench.list).next.map(({ name }) => name)).toEqual(['Téo']);
  bench.apply([{ kind: 'rsvp.record', occasionId: ceremony, personIds, rsvp: 'confirmed' }]);
  expect(free()).toEqual([0, 0]);
});
