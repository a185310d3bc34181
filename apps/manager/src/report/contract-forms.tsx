import { useBillingForms, useTexts, useWording } from '@guestlist/client/react';
import {
  adjustmentKinds,
  bands,
  charges,
  contractFormOf,
  currencies,
  formatMoney,
  signedCents,
  type AdjustmentForm,
} from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, CloseButton, Fieldset, Group, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import * as v from 'valibot';
import { Section } from '../kit/page';
import { useSubmit } from '../kit/use-submit';

export function ContractEditor(): ReactElement {
  const t = useTexts(reportScreens);
  const { setup, language, term } = useWording();
  const { contract: schema } = useBillingForms();
  const submit = useSubmit();
  const form = useForm({ initialValues: contractFormOf(setup, language), validate: schemaResolver(schema) });
  // The stored list shows first, so a contract changed elsewhere may arrive after the form has opened.
  const follow = useEffectEvent(() => {
    if (form.isDirty()) return;
    form.setInitialValues(contractFormOf(setup, language));
    form.reset();
  });
  useEffect(() => follow(), [setup]);
  const save = form.onSubmit(async (values) => {
    if (await submit(v.parse(schema, values), t('contract.saved'))) form.resetDirty(values);
  });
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
  const initialValues: AdjustmentForm = { kind: 'deposit', amount: '', reason: '' };
  const form = useForm({ initialValues, validate: schemaResolver(schema) });
  const add = form.onSubmit(async (values) => {
    if (await submit(v.parse(schema, values))) form.reset();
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
                onClick={() => void submit([{ kind: 'adjustment.remove', adjustmentId: each.id }])}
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
          </Group>
        </Stack>
      </form>
    </Section>
  );
}
