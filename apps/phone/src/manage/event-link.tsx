import { useEndpoint, useEndpointAction, useEvent, useTexts } from '@guestlist/client/react';
import { disableEventLink, enableEventLink, readEventLink } from '@guestlist/domain';
import { errors } from '@guestlist/messages/errors';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneManage } from '@guestlist/messages/phone-manage';
import type { ReactElement } from 'react';
import { Banner, Button, confirm, Section, Text } from '../kit';
import { QrCode } from './qr-code';
import { ShownLink, useShareLink } from './shown-link';

/** The event's door link or client's link: turning it on, showing it and revoking it. */
export function EventLink({ kind }: { kind: 'door' | 'client' }): ReactElement {
  const t = useTexts(phoneManage);
  const common = useTexts(phoneCommon);
  const error = useTexts(errors);
  const share = useShareLink();
  const call = { params: { eventId: useEvent().eventId, kind } };
  const current = useEndpoint(readEventLink, call);
  const enable = useEndpointAction(enableEventLink);
  const disable = useEndpointAction(disableEventLink);
  const { link, ended } = current.data ?? {};
  const problem = current.error ?? (link ? disable.error : enable.error);
  const isForClient = kind === 'client';

  async function turnOff(): Promise<void> {
    if (await confirm({ title: t('turnOffTitle'), detail: t('turnOffDetail'), action: t('turnOff') }))
      disable.mutate(call);
  }

  return (
    <Section title={t(`${kind}Link`)}>
      <Text variant="small" tone="faded">
        {t(`${kind}LinkDetail`)}
      </Text>
      {problem && (
        <Banner tone="danger" text={problem.message}>
          {current.error && <Button kind="plain" label={common('retry')} onPress={current.refetch} />}
        </Banner>
      )}
      {ended && <Banner text={error('event_ended')} />}
      {link && (
        <>
          {!ended && !isForClient && <QrCode text={link.url} />}
          {!ended && <ShownLink link={link} />}
          <Button kind="plain" label={t('turnOff')} busy={disable.isPending} onPress={turnOff} />
        </>
      )}
      {!link && !ended && (
        <Button
          kind={isForClient ? 'main' : 'outline'}
          icon="share"
          label={t(isForClient ? 'shareClient' : 'shareDoor')}
          busy={enable.isPending || current.isFetching}
          onPress={() => enable.mutate(call, { onSuccess: ({ url }) => isForClient && void share(url) })}
        />
      )}
    </Section>
  );
}
