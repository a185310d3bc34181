import { useDraft, useEndpointAction, useTexts } from '@guestlist/client/react';
import { setPublicAddress, testPublicAddress, type ServerSettings } from '@guestlist/domain';
import { serverTexts } from '@guestlist/messages/server-page';
import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Field, Form, Unsaved } from '../kit/form';
import { toast } from '../kit/toast';
import { Fixed, TEST_TIMEOUT_MS, Verdict } from './verdict';

export function AddressForm({ fixed, url = '' }: ServerSettings['address']): ReactElement {
  const t = useTexts(serverTexts);
  const draft = useDraft('public-address', { url });
  const save = useEndpointAction(setPublicAddress);
  const test = useEndpointAction(testPublicAddress);
  const body = fixed ? { url } : draft.values;
  function onSuccess(): void {
    draft.discard();
    toast(t('saved', { what: t('address.title') }));
  }
  function onChange(typed: string): void {
    draft.set({ url: typed });
    save.reset();
    test.reset();
  }
  return (
    <Form onSubmit={() => fixed || save.mutate({ body }, { onSuccess })}>
      {fixed && <Fixed />}
      <Field
        label={t('address.url')}
        inputMode="url"
        autoCapitalize="none"
        placeholder={t('address.example')}
        readOnly={fixed}
        error={(save.error ?? test.error)?.message}
        value={body.url}
        onChange={onChange}
      />
      <Group gap="xs">
        {!fixed && (
          <Button variant="default" type="submit" loading={save.isPending}>
            {t('save')}
          </Button>
        )}
        <Button
          variant="default"
          loading={test.isPending}
          onClick={() => test.mutate({ body, timeoutMs: TEST_TIMEOUT_MS })}
        >
          {t('test')}
        </Button>
        <Unsaved draft={draft} />
      </Group>
      <Verdict result={test.data} />
    </Form>
  );
}
