import type { CopiedPart, Setup } from '@guestlist/domain';

/** What a duplicate takes from the setup of its original. Deposits and other adjustments belong to one event. */
export function copiedSetup(original: Setup, parts: readonly CopiedPart[]): Partial<Setup> {
  const { fields, tables, plan, chargeRule, billing } = original;
  const contract = parts.includes('contract') ? billing?.contract : undefined;
  return {
    fields,
    tables,
    plan,
    chargeRule,
    ...(parts.includes('texts') && { messages: original.messages }),
    ...(parts.includes('look') && { look: original.look }),
    ...(contract && { billing: { contract, adjustments: [], distinctFrom: {} }, headsContracted: contract.heads }),
  };
}
