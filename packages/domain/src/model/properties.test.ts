import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { erasedParty, replacedWithoutErased, withoutErased } from '../erasure';
import { replacedValues } from '../history/replaced-values';
import { reversalOf } from '../history/reversal';
import { editIntents } from '../operations/intents';
import { parseSentOperation } from '../operations/protocol';
import { EVENT_START, ListBench } from '../testing/list-bench';
import { ERASED_NAME, partyProperties, personProperties, properties, propertyNames } from './properties';
import { roles } from './roles';
import { visibilityFor } from './visibility';

const HOST_IDS = ['abcdef00-0000-4000-8000-00000000000a', 'abcdef00-0000-4000-8000-00000000000b'];

function hostedBench() {
  const bench = new ListBench();
  bench.apply(HOST_IDS.map((id) => ({ kind: 'host.add', host: { id, name: id } })));
  return bench;
}

const CANDIDATES = [
  'Yolanda',
  'Zacarias',
  '+5551999990001',
  '+5551999990002',
  'a@b.example',
  'c@d.example',
  true,
  ...HOST_IDS,
];

/** Values that the row's own schema takes, so that a new property is tested as soon as it has a row. */
function samplesOf(name) {
  const { schema, initial } = properties[name];
  const samples = (schema.options ?? CANDIDATES).filter((value) => value !== initial && v.is(schema, value));
  expect(samples, `Add a value for ${name} to CANDIDATES`).not.toEqual([]);
  return samples;
}

const some = (names) =>
  fc.record(Object.fromEntries(names.map((name) => [name, fc.constantFrom(...samplesOf(name))])), { requiredKeys: [] });
const check = (...given) => fc.assert(fc.property(...given), { seed: 15, numRuns: 200 });

test('every property survives a merge', () => {
  check(some(propertyNames), some(propertyNames), (ofKept, ofMerged) => {
    const bench = hostedBench();
    const [kept, merged] = [bench.add('Ana', ofKept), bench.add('Ana', { ...ofMerged, name: 'Ana' })];
    bench.apply([{ kind: 'people.merge', keptId: kept.id, mergedId: merged.id }]);
    const one = bench.list.party(kept.id);
    for (const name of propertyNames) {
      const given = [kept[name], merged[name]].filter(
        (value) => value !== undefined && value !== properties[name].initial,
      );
      const { merge } = properties[name];
      if (given.length === 0) continue;
      if (merge === 'fill') expect(one[name]).toBe(given[0]);
      else if (merge === 'both') expect(one[name]).toBe(given[1]);
      else if (merge === 'surer') expect(given).toContain(one[name]);
      else for (const value of given) expect(`${one[name]} ${one.notes}`).toContain(value);
    }
  });
});

test('erasure takes every personal property from the party and its history, and leaves the others', () => {
  check(some(propertyNames), (given) => {
    const bench = hostedBench();
    const party = bench.add('Ana', given);
    const left = erasedParty(party, () => true, bench.now);
    const list = { setup: bench.list.setup, partyOf: () => left, idsInParty: [party.id] };
    const added = withoutErased(list, { kind: 'party.add', party }).party;
    const edited = withoutErased(list, editIntents([party.id], given, 0)[0]).changes;
    const logged = replacedWithoutErased(
      list,
      propertyNames.map((field) => ({ personId: party.id, field })),
    );
    for (const name of propertyNames) {
      const isPersonal = properties[name].personal !== 'no';
      const erased = name === 'name' ? ERASED_NAME : undefined;
      expect([left[name], added[name]]).toEqual(isPersonal ? [erased, erased] : [party[name], party[name]]);
      expect(edited[name]).toBe(isPersonal ? undefined : given[name]);
      expect(logged.some(({ field }) => field === name)).toBe(!isPersonal);
    }
  });
});

test("erasing a companion takes what may name them from their party, and leaves the guest's own", () => {
  check(some(partyProperties), some(personProperties), (ofParty, ofCompanion) => {
    const party = hostedBench().add('Ana', ofParty, [ofCompanion]);
    const left = erasedParty(party, (person) => person !== party, 0);
    for (const name of propertyNames)
      expect(left[name]).toBe(properties[name].personal === 'shared' ? undefined : party[name]);
  });
});

test.each(propertyNames)('%s is seen and set by those whom its row names, and an edit of it can be undone', (name) => {
  const [value] = samplesOf(name);
  for (const role of roles) {
    const bench = hostedBench();
    bench.now = EVENT_START - 60_000;
    const author = { id: role, displayName: role, role };
    const id = bench.newId();
    const origin = { producer: 'list', receptionist: 'walk_in', client: 'client' }[role];
    bench.apply([{ kind: 'party.add', party: { id, name: 'Ana', companions: [] }, origin }], author);
    const before = bench.list.party(id);
    const [operation] = editIntents([id], { [name]: value }, bench.version);
    expect(bench.apply([operation], author)[0].status).toBe(
      properties[name].setBy.includes(role) ? 'applied' : 'refused',
    );

    bench.apply([operation]);
    const after = bench.list.party(id);
    const seen = visibilityFor({ role }, bench.list.setup).party(after);
    expect(seen[name]).toBe(properties[name].seenBy.includes(role) ? value : undefined);

    const replaced = replacedValues({ parties: [{ before, after }] });
    bench.apply(reversalOf(bench.list, { operation, replaced }, bench.version).intents);
    expect(bench.list.party(id)[name]).toBe(before[name]);
  }
});

test('an operation with an unknown kind or property is refused whole', () => {
  const id = 'ABCDEF00-0000-4000-8000-000000000001';
  const edit = { kind: 'people.edit', deviceOpId: id, at: 1, personIds: [id], seenVersion: 0 };
  const party = { id, name: 'Ana', companions: [{ id, shoe: null }] };
  expect(parseSentOperation({ ...edit, changes: { values: { [id]: 'x' } } }).kind).toBe('people.edit');
  expect(
    [
      { ...edit, kind: 'people.promote' },
      { ...edit, changes: {}, constructor: 1 },
      { ...edit, changes: { name: 'Ana', shoe: '38' } },
      { kind: 'party.add', deviceOpId: id, at: 1, origin: 'list', party },
    ].map(parseSentOperation),
  ).toEqual(
    ['kind', 'constructor', 'changes.shoe', 'party.companions.0.shoe'].map((field) => ({ code: 'invalid', field })),
  );
});
