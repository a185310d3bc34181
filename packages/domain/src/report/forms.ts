import * as v from 'valibot';
import { adjustmentKinds, currencies, type Currency } from '../model/billing';
import { limits } from '../model/limits';
import { bands } from '../model/party';
import { chargeRuleSchema, type Language, type Setup } from '../model/setup';
import type { Intent } from '../operations/operation';
import { centsText, parseCents } from './money';

const CURRENCY_BY_COUNTRY: Record<string, Currency> = { BR: 'BRL', PT: 'EUR', ES: 'EUR', GB: 'GBP', MX: 'MXN' };

export interface BillingForms {
  contract: v.GenericSchema<ContractForm, Intent[]>;
  adjustment: v.GenericSchema<AdjustmentForm, Intent[]>;
}

export type ContractForm = Record<'heads' | 'head' | 'extra' | 'staff', string> &
  Pick<Setup, 'chargeRule'> & { currency: Currency };
export type AdjustmentForm = { kind: (typeof adjustmentKinds)[number]; amount: string; reason: string };

export const blankAdjustment: AdjustmentForm = { kind: 'deposit', amount: '', reason: '' };

/** From what was typed to the change it makes. `problems` are the messages to show beside a field. */
export function billingForms(
  problems: Record<'heads' | 'money' | 'reason', string>,
  newId: () => string,
): BillingForms {
  const money = v.pipe(v.string(), v.transform(parseCents), v.number(problems.money));
  const heads = v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^(\d+|\d{1,3}[.,]\d{3})$/, problems.heads),
    v.transform((text) => Number(text.replace(/\D/g, ''))),
    v.maxValue(limits.peoplePerEvent, problems.heads),
  );
  const currency = v.picklist(currencies);
  const reason = v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(problems.reason),
    v.maxLength(limits.nameLength, problems.reason),
  );
  return {
    contract: v.pipe(
      v.object({ heads, currency, head: money, extra: money, staff: money, chargeRule: chargeRuleSchema }),
      v.transform(({ chargeRule, head, extra, staff, ...rest }): Intent[] => [
        { kind: 'contract.edit', contract: { ...rest, headCents: head, extraCents: extra, staffCents: staff } },
        { kind: 'event.edit', changes: { chargeRule } },
      ]),
    ),
    adjustment: v.pipe(
      v.object({ kind: v.picklist(adjustmentKinds), amount: money, reason }),
      v.transform(({ amount, ...rest }): Intent[] => [
        { kind: 'adjustment.add', adjustment: { ...rest, id: newId(), cents: amount } },
      ]),
    ),
  };
}

export function contractFormOf({ billing, chargeRule, country }: Setup, language: Language): ContractForm {
  const contract = billing?.contract;
  const typed = (cents: number | undefined): string => (cents === undefined ? '' : centsText(cents, language));
  return {
    heads: String(contract?.heads ?? ''),
    currency: contract?.currency ?? CURRENCY_BY_COUNTRY[country] ?? 'USD',
    head: typed(contract?.headCents),
    extra: typed(contract?.extraCents),
    staff: typed(contract?.staffCents ?? 0),
    chargeRule,
  };
}

/** An occasion's first contract takes the whole rule, so that a later change at the main one leaves its bill alone. */
function chargeRuleIntents(typed: Setup['chargeRule'], setup: Setup): Intent[] {
  const { occasionId, billing } = setup;
  const isWhole = occasionId !== undefined && !billing?.contract;
  const changed = bands.filter((band) => isWhole || typed[band] !== setup.chargeRule[band]);
  if (changed.length === 0) return [];
  const changes = { chargeRule: Object.fromEntries(changed.map((band) => [band, typed[band]])) };
  return [occasionId ? { kind: 'occasion.edit', occasionId, changes } : { kind: 'event.edit', changes }];
}

/** Of what the contract's form makes, only what its user changed. A first contract is sent whole. */
export function changedContractIntents(intents: Intent[], changes: Partial<ContractForm>, setup: Setup): Intent[] {
  const { billing } = setup;
  return intents.flatMap((intent): Intent[] => {
    if (intent.kind !== 'contract.edit') return chargeRuleIntents(changes.chargeRule ?? setup.chargeRule, setup);
    if (!billing?.contract) return [intent];
    const terms = Object.entries(intent.contract).filter(([term]) => term.replace('Cents', '') in changes);
    return terms.length > 0 ? [{ ...intent, contract: Object.fromEntries(terms) }] : [];
  });
}
