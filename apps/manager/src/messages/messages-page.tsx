import { useDraft, useEventState, useTexts } from '@guestlist/client/react';
import { useRsvpStatus } from '@guestlist/client/react/rsvp';
import { emailIn, messageKinds, messageLengths, unknownMarkIn, type MessageKind, type Setup } from '@guestlist/domain';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { messagesPageTexts } from '@guestlist/messages/messages-page';
import { Button, Group, Text } from '@mantine/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Chips } from '../kit/chips';
import { Field, Form, Unsaved } from '../kit/form';
import { PageHeader, Section } from '../kit/page';
import { Banner } from '../kit/states';
import { useSubmit } from '../kit/use-submit';
import { formOf, textsOf, wordParts } from './message-form';
import { MessagePreview } from './message-preview';
import styles from './messages.module.css';
import { WordsEditor } from './words-editor';

function Messages({ setup }: { setup: Setup }): ReactElement {
  const t = useTexts(messagesPageTexts);
  const submit = useSubmit();
  const status = useRsvpStatus().data;
  const draft = useDraft('messages', formOf(setup));
  const [kind, setKind] = useState<MessageKind>('invitation');
  const [hasTried, setHasTried] = useState(false);
  const { values } = draft;
  const texts = useMemo(() => ({ ...textsOf(values, setup), replyTo: emailIn(values.replyTo) }), [values, setup]);
  const isReplyToWrong = values.replyTo.trim() !== (texts.replyTo ?? '');
  const hasTemplates = status?.provider === 'cloud';

  async function save(): Promise<void> {
    const mistyped = [kind, ...messageKinds].find((each) =>
      wordParts.some((part) => unknownMarkIn(values[`${each} ${part}`])),
    );
    setHasTried(true);
    if (mistyped) return setKind(mistyped);
    if (!isReplyToWrong && (await submit([{ kind: 'event.edit', changes: { messages: texts } }], t('saved'))))
      draft.discard();
  }

  return (
    <div className={styles.page}>
      <PageHeader title={useTexts(shellTexts)('page.messages')} hint={t('hint')} />
      {status?.linksPage === false && <Banner tone="caution">{t('unlinked')}</Banner>}
      <div className={styles.columns}>
        <Section title={t('which')}>
          <Form onSubmit={save}>
            <Chips
              label={t('which')}
              options={messageKinds}
              describe={(each) => t(`kind.${each}`)}
              value={kind}
              onChange={setKind}
            />
            <Text size="sm" c="var(--faded)">
              {t(`about.${kind}`)}
            </Text>
            <WordsEditor draft={draft} kind={kind} language={setup.language} hasTemplates={hasTemplates} />
            <Field
              label={t('sender')}
              description={t('senderHint')}
              maxLength={messageLengths.sender}
              value={values.sender}
              onChange={(sender) => draft.set({ sender })}
            />
            <Field
              type="email"
              label={t('replyTo')}
              error={hasTried && isReplyToWrong && t('badEmail')}
              value={values.replyTo}
              onChange={(replyTo) => draft.set({ replyTo })}
            />
            <Group>
              <Button type="submit">{t('save')}</Button>
              <Unsaved draft={draft} />
            </Group>
          </Form>
        </Section>
        <div>
          <MessagePreview kind={kind} texts={texts} hasTemplates={hasTemplates} />
        </div>
      </div>
    </div>
  );
}

export function MessagesPage(): ReactNode {
  const setup = useEventState((state) => state.setup);
  return setup && <Messages setup={setup} />;
}
