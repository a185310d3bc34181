import type { ApiError } from '@guestlist/client';
import { useDraft, useTexts } from '@guestlist/client/react';
import type { TestResult } from '@guestlist/domain';
import { serverTexts } from '@guestlist/messages/server-page';
import { Button, Group, SimpleGrid } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Confirm } from '../kit/confirm';
import { Field, Form, Unsaved } from '../kit/form';
import { Problem } from '../kit/states';
import { toast } from '../kit/toast';
import { Fixed, Verdict } from './verdict';

type FieldName = keyof typeof serverTexts.en.field;
export type Typed = (field: FieldName) => string;

/** They stay out of the draft, which the browser stores. */
const SECRETS = new Set<FieldName>(['token', 'appSecret', 'verifyToken', 'password']);

interface Props {
  kind: 'whatsapp' | 'email';
  fields: FieldName[];
  account: {
    fixed: boolean;
    fixedParts: string[];
    isSet: boolean;
    values: Partial<Record<FieldName, string | number>>;
  };
  /** Null removes the account. */
  onSave: (typed: Typed | null) => Promise<unknown>;
  /** Null tries the account in use. */
  onTest: (typed: Typed | null) => Promise<TestResult>;
  children?: ReactNode;
}

/** An account that messages are sent through. */
export function AccountForm({ kind, fields, account, onSave, onTest, children }: Props): ReactElement {
  const { fixed, fixedParts, isSet, values } = account;
  const t = useTexts(serverTexts);
  const what = t(`${kind}.title`);
  const queries = useQueryClient();
  const draft = useDraft(
    `${kind}-account`,
    Object.fromEntries(fields.map((name) => [name, String(values[name] ?? '')])),
  );
  const [secrets, setSecrets] = useState<Partial<Record<FieldName, string>>>({});
  const [step, setStep] = useState<'setting-up' | 'removing'>();
  const typed: Typed = (name) => secrets[name] ?? draft.values[name] ?? '';

  async function save(given: Typed | null): Promise<undefined> {
    await onSave(given);
    await queries.invalidateQueries();
    draft.discard();
    setSecrets({});
    toast(t('saved', { what }));
  }
  const { mutate, reset, data, error, variables, isPending } = useMutation<
    TestResult | undefined,
    ApiError,
    'save' | 'test'
  >({
    mutationFn: (action) => (action === 'save' ? save(typed) : onTest(fixed ? null : typed)),
    networkMode: 'always',
  });
  const faulty = fields.find((name) => error?.body.field === `account.${name}`);

  function fieldFor(name: FieldName): ReactNode {
    const isSecret = SECRETS.has(name);
    if (fixed && typed(name) === '') return null;
    function onChange(text: string): void {
      if (isSecret) setSecrets({ ...secrets, [name]: text });
      else draft.set({ [name]: text });
      reset();
    }
    return (
      <Field
        key={name}
        label={t(`field.${name}`)}
        description={!fixed && t(fixedParts.includes(name) ? 'fixed' : `about.${name}`)}
        autoCapitalize="none"
        {...(isSecret && { type: 'password', autoComplete: 'new-password', placeholder: isSet ? t('secretKept') : '' })}
        readOnly={fixed || fixedParts.includes(name)}
        error={name === faulty && (error?.code === 'invalid' ? t('invalid') : error?.message)}
        value={typed(name)}
        onChange={onChange}
      />
    );
  }

  if (!isSet && !draft.isDirty && step !== 'setting-up') {
    return (
      <div>
        <Button variant="default" onClick={() => setStep('setting-up')}>
          {t('setUp', { what })}
        </Button>
      </div>
    );
  }
  return (
    <Form onSubmit={() => fixed || mutate('save')}>
      {fixed && <Fixed />}
      <SimpleGrid cols={{ base: 1, sm: 2 }} w="100%" maw="44rem">
        {fields.map(fieldFor)}
        {children}
      </SimpleGrid>
      <Group gap="xs">
        {!fixed && (
          <Button variant="default" type="submit" loading={isPending && variables === 'save'}>
            {t('save')}
          </Button>
        )}
        <Button variant="default" loading={isPending && variables === 'test'} onClick={() => mutate('test')}>
          {t('test')}
        </Button>
        {isSet && !fixed && (
          <Button variant="subtle" color="red" onClick={() => setStep('removing')}>
            {t('remove')}
          </Button>
        )}
        <Unsaved draft={draft} />
      </Group>
      <Problem message={faulty ? undefined : error?.message} />
      <Verdict result={data} />
      {step === 'removing' && (
        <Confirm title={what} action={t('remove')} onConfirm={() => save(null)} onClose={() => setStep(undefined)}>
          {t('removeQuestion')}
        </Confirm>
      )}
    </Form>
  );
}
