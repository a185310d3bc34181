import * as v from 'valibot';
import { expect, test } from 'vitest';
import { ListBench } from '../testing';
import { billingForms, changedContractIntents, contractFormOf } from './forms';

test('a contract edited offline keeps the price that another producer changed meanwhile', () => {
  const bench = new ListBench();
  const form = billingForms({ heads: '', money: '', reason: '' }, bench.newId).contract;
  function typed(changes) {
    const { setup } = bench.list;
    return changedContractIntents(v.parse(form, { ...contractFormOf(setup, 'en'), ...changes }), changes, setup);
  }
  expect(bench.apply([{ kind: 'contract.edit', contract: { heads: 1 } }])[0].status).toBe('refused');
  bench.apply(typed({ heads: '100', head: '150', extra: '180' }));
  const offline = typed({ heads: '120', chargeRule: { ...bench.list.setup.chargeRule, teen: 'half' } });
  bench.apply(typed({ head: '160', chargeRule: { ...bench.list.setup.chargeRule, child: 'free' } }));
  bench.apply(offline);
  expect(bench.list.setup).toMatchObject({
    headsContracted: 120,
    chargeRule: { teen: 'half', child: 'free' },
    billing: { contract: { heads: 120, currency: 'BRL', headCents: 16_000, extraCents: 18_000, staffCents: 0 } },
  });
});
