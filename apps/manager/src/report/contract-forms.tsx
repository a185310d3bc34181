import { useBillingForms, useTexts, useWording } from '@guestlist/client/react';
import {
  adjustmentKinds,
  bands,
  blankAdjustment,
  changedContractIntents,
  charges,
  contractFormOf,
  currencies,
  formatMoney,
  signedCents,
} from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, CloseButton, Fieldset, Group, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { schemaResolver } from '@mantine/form';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Unsaved } from '../kit/form';
import { Section } from '../kit/page';
import { useLiveForm } from '../kit/use-live-form';
import { useSubmit } from '../kit/use-submit';

export function ContractEditor(): ReactElement {
  const t = useTexts(reportScreens);
  const { setup, language, term } = useWording();
  const { contract: schema } = useBillingForms();
  const submit = useSubmit();
  const { form, draft } = useLiveForm('contract', contractFormOf(setup, language), {
    validate: schemaResolver(schema),
  });
  const save = form.onSubmit(async (values) => {
    if (await submit(changedContractIntents(v.parse(schema, values), draft.changes, setup), t('contract.saved')))
      draft.discard();
  });
  const newCurrency = setup.billing?.contract && draft.changes.currency;
  const chargeOptions = charges.map((value) => ({ value, label: term(`charge.${value}`) }));
  return (
    <Section title={t('contract.title')} hint={t('contract.hint')}>
      <form onSubmit={save}>
        <Stack align="stretch">
          <SimpleGrid cols={2}>
            <TextInput label={t('contract.heads')} inputMode="numeric" {...form.getInputProps('heads')} />
            <NativeSelect label={t('contract.currency')} data={currencies} {...form.getInputProps('currency')} />
            {(['head', 'extra', 'staff'] as const).map((price) => (
              <TextInput
                key={price}
                label={t(`contract.${price}`)}
                inputMode="decimal"
                {...form.getInputProps(price)}
              />
            ))}
          </SimpleGrid>
          {newCurrency && (
            <Text size="sm" c="var(--caution)">
              {t('contract.notConverted', { currency: newCurrency })}
            </Text>
          )}
          <Fieldset legend={t('contract.rule')} variant="unstyled">
            <SimpleGrid cols={2}>
              {bands.map((band) => (
                <NativeSelect
                  key={band}
                  label={term(`band.${band}`)}
                  data={chargeOptions}
                  {...form.getInputProps(`chargeRule.${band}`)}
                />
              ))}
            </SimpleGrid>
          </Fieldset>
          <Group>
            <Button type="submit" variant={setup.billing?.contract ? 'default' : 'filled'}>
              {t('save')}
            </Button>
            <Unsaved draft={draft} />
          </Group>
        </Stack>
      </form>
    </Section>
  );
}

export function Adjustments(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const { adjustment: schema } = useBillingForms();
  const submit = useSubmit();
  const { form, draft } = useLiveForm('adjustment', blankAdjustment, { validate: schemaResolver(schema) });
  const add = form.onSubmit(async (values) => {
    if (await submit(v.parse(schema, values), t('adjustments.added', { reason: values.reason }))) draft.discard();
  });
  const { adjustments = [], contract } = say.setup.billing ?? {};
  const kinds = adjustmentKinds.map((value) => ({ value, label: say.t(`adjustment.${value}`) }));
  return (
    <Section title={t('adjustments.title')}>
      <form onSubmit={add}>
        <Stack gap="sm">
          {adjustments.map((each) => (
            <Group key={each.id} wrap="nowrap" gap="xs">
              <Text size="sm" flex={1}>
                {each.reason}
              </Text>
              <Text size="sm">{contract && formatMoney(signedCents(each), contract.currency, say.language)}</Text>
              <CloseButton
                aria-label={t('adjustments.remove', { reason: each.reason })}
                onClick={() =>
                  void submit(
                    [{ kind: 'adjustment.remove', adjustmentId: each.id }],
                    t('adjustments.removed', { reason: each.reason }),
                  )
                }
              />
            </Group>
          ))}
          <SimpleGrid cols={2}>
            <NativeSelect label={t('adjustments.kind')} data={kinds} {...form.getInputProps('kind')} />
            <TextInput label={t('adjustments.amount')} inputMode="decimal" {...form.getInputProps('amount')} />
          </SimpleGrid>
          <TextInput label={t('adjustments.reason')} {...form.getInputProps('reason')} />
          <Group>
            <Button type="submit" variant="default" disabled={form.submitting}>
              {t('adjustments.add')}
            </Button>
            <Unsaved draft={draft} />
          </Group>
        </Stack>
      </form>
    </Section>
  );
}
