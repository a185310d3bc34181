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
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSubmit } from '../event/use-submit';
import { Banner, Button, Choice, Dialog, Field, IconButton, Item, Section, Text } from '../kit';

export function ContractDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(reportScreens);
  const { setup, language, term } = useWording();
  const submit = useSubmit();
  const [problem, setProblem] = useState<string>();
  const resolver = valibotResolver(useBillingForms().contract);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver,
    defaultValues: contractFormOf(setup, language),
  });
  const [currency, chargeRule] = useWatch({ control, name: ['currency', 'chargeRule'] });
  const save = handleSubmit(async (intents) => {
    if (await submit(intents, setProblem)) onClose();
  });
  return (
    <Dialog holdsInput title={t('contract.title')} onClose={onClose}>
      <Text variant="small" tone="faded">
        {t('contract.hint')}
      </Text>
      <Field
        control={control}
        name="heads"
        label={t('contract.heads')}
        invalid={t('problem.heads')}
        inputMode="numeric"
      />
      {(['head', 'extra', 'staff'] as const).map((price) => (
        <Field
          key={price}
          control={control}
          name={price}
          label={t(`contract.${price}`)}
          invalid={t('problem.money')}
          inputMode="decimal"
        />
      ))}
      <Choice
        label={t('contract.currency')}
        options={currencies.map((value) => ({ value, label: value }))}
        value={currency}
        onChange={(value) => setValue('currency', value)}
      />
      <Section title={t('contract.rule')}>
        {bands.map((band) => (
          <Choice
            key={band}
            label={term(`band.${band}`)}
            options={charges.map((value) => ({ value, label: term(`charge.${value}`) }))}
            value={chargeRule[band]}
            onChange={(value) => setValue('chargeRule', { ...chargeRule, [band]: value })}
          />
        ))}
      </Section>
      {problem && <Banner tone="danger" text={problem} />}
      <Button kind="main" label={t('save')} busy={formState.isSubmitting} onPress={save} />
    </Dialog>
  );
}

export function AdjustmentDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const submit = useSubmit();
  const [problem, setProblem] = useState<string>();
  const defaultValues: AdjustmentForm = { kind: 'deposit', amount: '', reason: '' };
  const resolver = valibotResolver(useBillingForms().adjustment);
  const { control, handleSubmit, setValue, formState } = useForm({ resolver, defaultValues });
  const kind = useWatch({ control, name: 'kind' });
  const { adjustments = [], contract } = say.setup.billing ?? {};
  const add = handleSubmit(async (intents) => {
    if (await submit(intents, setProblem)) onClose();
  });
  return (
    <Dialog holdsInput title={t('adjustments.title')} onClose={onClose}>
      {adjustments.map((each) => (
        <Item
          key={each.id}
          title={each.reason}
          detail={contract && formatMoney(signedCents(each), contract.currency, say.language)}
        >
          <IconButton
            icon="delete"
            label={t('adjustments.remove', { reason: each.reason })}
            onPress={() => submit([{ kind: 'adjustment.remove', adjustmentId: each.id }], setProblem)}
          />
        </Item>
      ))}
      <Choice
        label={t('adjustments.kind')}
        options={adjustmentKinds.map((value) => ({ value, label: say.t(`adjustment.${value}`) }))}
        value={kind}
        onChange={(value) => setValue('kind', value)}
      />
      <Field
        control={control}
        name="amount"
        label={t('adjustments.amount')}
        invalid={t('problem.money')}
        inputMode="decimal"
      />
      <Field control={control} name="reason" label={t('adjustments.reason')} />
      {problem && <Banner tone="danger" text={problem} />}
      <Button kind="main" label={t('adjustments.add')} busy={formState.isSubmitting} onPress={add} />
    </Dialog>
  );
}
