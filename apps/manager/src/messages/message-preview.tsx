import { useClient, useFromList, useTexts } from '@guestlist/client/react';
import { firstGuests, useEventParams } from '@guestlist/client/react/rsvp';
import {
  invitedIn,
  sampleMessage,
  type EventList,
  type MessageKind,
  type MessageSample,
  type MessageTexts,
  type SendWay,
} from '@guestlist/domain';
import { messagesPageTexts } from '@guestlist/messages/messages-page';
import { Stack, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { useCallback, useState, type ReactElement } from 'react';
import { Chips } from '../kit/chips';
import { Section } from '../kit/page';
import { Problem } from '../kit/states';
import styles from './messages.module.css';
import { TestSend } from './test-send';

const TYPING_PAUSE_MS = 250;

function Sample({ text, sender, mail }: MessageSample): ReactElement {
  const t = useTexts(messagesPageTexts);
  if (!mail) return <blockquote className={styles.chat}>{text}</blockquote>;
  return (
    <div className={styles.mail}>
      <header>
        <b>{mail.subject}</b>
        <span>
          {t('from', { sender })}
          {mail.replyTo && ` · ${t('repliesTo', { address: mail.replyTo })}`}
        </span>
      </header>
      <iframe sandbox="" title={mail.subject} srcDoc={mail.html} />
    </div>
  );
}

/** The server words it, with the code that words real messages. */
export function MessagePreview({
  kind,
  texts,
  hasTemplates,
}: {
  kind: MessageKind;
  texts: MessageTexts;
  hasTemplates: boolean;
}): ReactElement {
  const t = useTexts(messagesPageTexts);
  const client = useClient();
  const params = useEventParams();
  const [channel, setChannel] = useState<SendWay | 'own'>('own');
  const [query, setQuery] = useState('');
  const guest = useFromList(
    useCallback(
      (list: EventList) =>
        [query, ''].flatMap((sought) => firstGuests(list, sought, (party) => invitedIn(party).length > 0, 1))[0]?.party,
      [query],
    ),
  );
  const [messages] = useDebouncedValue(texts, TYPING_PAUSE_MS);
  const body = { kind, channel, messages, partyId: guest?.id ?? '' };
  const { data, error } = useQuery({
    queryKey: [sampleMessage.path, params, body, guest?.version],
    queryFn: () => client.call(sampleMessage, { params, body }),
    enabled: guest !== undefined,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
  });
  const channels = hasTemplates ? (['own', 'whatsapp', 'email'] as const) : (['own', 'email'] as const);

  if (!guest) return <Section title={t('preview')} hint={t('noGuests')} />;
  return (
    <Section title={t('preview')}>
      <Stack>
        <Chips
          label={t('way')}
          options={channels}
          describe={(each) => t(`channel.${each}`)}
          value={channel}
          onChange={setChannel}
        />
        <TextInput
          type="search"
          label={t('guest')}
          placeholder={guest.name}
          leftSection={<Search size={16} />}
          value={query}
          onChange={({ target }) => setQuery(target.value)}
        />
        <Problem message={error?.message} />
        {data && <Sample {...data} />}
        {data && <TestSend key={channel} sample={{ ...body, messages: texts }} text={data.text} />}
      </Stack>
    </Section>
  );
}
