import { useClient, useEventState, useServerAct, useTexts } from '@guestlist/client/react';
import { useEventParams } from '@guestlist/client/react/rsvp';
import {
  chatUrl,
  emailIn,
  normalizePhone,
  sendTestMessage,
  type OutputOf,
  type sampleMessage,
} from '@guestlist/domain';
import { messagesPageTexts } from '@guestlist/messages/messages-page';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Field, Form } from '../kit/form';

/** Longer than the server waits for WhatsApp or the mail server. */
const PATIENCE_MS = 45_000;

export function TestSend({
  sample,
  text,
}: {
  sample: OutputOf<typeof sampleMessage.body>;
  text: string;
}): ReactElement {
  const t = useTexts(messagesPageTexts);
  const client = useClient();
  const params = useEventParams();
  const country = useEventState((state) => state.setup?.country) ?? '';
  const { act, isBusy } = useServerAct();
  const [{ typed, isWrong }, setInput] = useState({ typed: '', isWrong: false });
  const { channel } = sample;
  const byMail = channel === 'email';

  function send(): void {
    const to = byMail ? emailIn(typed) : normalizePhone(typed, country);
    if (!to) return setInput({ typed, isWrong: true });
    if (channel === 'own') return void window.open(chatUrl(to, text), '_blank', 'noreferrer');
    const call = { params, body: { ...sample, channel, to }, timeoutMs: PATIENCE_MS };
    void act({ run: () => client.call(sendTestMessage, call), done: t('testSent', { to }), undo: null });
  }

  return (
    <Form onSubmit={send}>
      <Field
        type={byMail ? 'email' : 'tel'}
        autoComplete={byMail ? 'email' : 'tel'}
        label={t(byMail ? 'myEmail' : 'myPhone')}
        description={t('testHint')}
        error={isWrong && t(byMail ? 'badEmail' : 'badPhone')}
        value={typed}
        onChange={(now) => setInput({ typed: now, isWrong: false })}
      />
      <Button type="submit" variant="default" loading={isBusy}>
        {t('sendTest')}
      </Button>
    </Form>
  );
}
