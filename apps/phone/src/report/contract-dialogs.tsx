import { useAct, useTexts } from '@guestlist/client/react';
import { useBillingForms, useWording } from '@guestlist/client/react/reports';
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
  type Adjustment,
} from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, Button, Choice, Dialog, Field, IconButton, Item, Section, Text } from '../kit';
import { useLiveForm } from '../kit/use-live-form';

export function ContractDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(reportScreens);
  const { setup, language, term } = useWording();
  const act = useAct();
  const [problem, setProblem] = useState<string>();
  const resolver = valibotResolver(useBillingForms().contract);
  const { form, draft } = useLiveForm('contract', contractFormOf(setup, language), resolver);
  const { control, handleSubmit, setValue, formState } = form;
  const [currency, chargeRule] = useWatch({ control, name: ['currency', 'chargeRule'] });
  const save = handleSubmit(async (intents) => {
    const changed = changedContractIntents(intents, draft.changes, setup);
    if (!(await act(changed, { done: t('contract.saved'), onProblem: setProblem }))) return;
    draft.discard();
    onClose();
  });
  return (
    <Dialog draft={draft} title={t('contract.title')} onClose={onClose}>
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
      {setup.billing?.contract && draft.changes.currency && <Banner text={t('contract.notConverted', { currency })} />}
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
  const act = useAct();
  const [problem, setProblem] = useState<string>();
  const resolver = valibotResolver(useBillingForms().adjustment);
  const { form, draft } = useLiveForm('adjustment', blankAdjustment, resolver);
  const { control, handleSubmit, setValue, formState } = form;
  const kind = useWatch({ control, name: 'kind' });
  const add = handleSubmit(async (intents) => {
    const done = t('adjustments.added', { reason: draft.values.reason });
    if (!(await act(intents, { done, onProblem: setProblem }))) return;
    draft.discard();
    onClose();
  });
  return (
    <Dialog draft={draft} title={t('adjustments.title')} onClose={onClose}>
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

/** On the screen and not in the dialog, which would cover the toast that offers Undo. */
export function Adjustments({ onAdd }: { onAdd: () => void }): ReactElement {
  const t = useTexts(reportScreens);
  const { setup, language } = useWording();
  const act = useAct();
  const { adjustments = [], contract } = setup.billing ?? {};
  const remove = ({ id, reason }: Adjustment): Promise<boolean> =>
    act([{ kind: 'adjustment.remove', adjustmentId: id }], { done: t('adjustments.removed', { reason }) });
  return (
    <Section title={t('adjustments.title')}>
      {adjustments.map((each) => (
        <Item
          key={each.id}
          title={each.reason}
          detail={contract && formatMoney(signedCents(each), contract.currency, language)}
        >
          <IconButton
            icon="delete"
            label={t('adjustments.remove', { reason: each.reason })}
            onPress={() => remove(each)}
          />
        </Item>
      ))}
      <Button label={t('adjustments.new')} onPress={onAdd} />
    </Section>
  );
}
