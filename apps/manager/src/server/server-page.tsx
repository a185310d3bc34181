import { useEndpoint, useSession, useTexts } from '@guestlist/client/react';
import { readServerSettings } from '@guestlist/domain';
import { serverTexts } from '@guestlist/messages/server-page';
import type { ReactElement } from 'react';
import { Redirect } from 'wouter';
import { Awaiting } from '../kit/lines';
import { PageHeader, Section } from '../kit/page';
import { HomeFrame } from '../shell/home-frame';
import { AddressForm } from './address-form';
import { BackupsSection } from './backups-section';
import { MailSection, WhatsAppSection } from './message-accounts';
import { NetworkAccess } from './network-access';

export function ServerPage(): ReactElement {
  const t = useTexts(serverTexts);
  const enabled = useSession().user?.administrator === true;
  const query = useEndpoint(readServerSettings, {}, { enabled });
  if (!enabled) return <Redirect to="/" replace />;
  return (
    <HomeFrame>
      <PageHeader title={t('title')} hint={t('hint')} />
      <Section title={t('network.title')} hint={t('network.help')}>
        <NetworkAccess hasPublicAddress={query.data?.address.url !== undefined} />
      </Section>
      {query.data ? (
        <>
          <Section title={t('address.title')} hint={t('address.help')}>
            <AddressForm {...query.data.address} />
          </Section>
          <WhatsAppSection {...query.data} />
          <MailSection {...query.data} />
        </>
      ) : (
        <Awaiting query={query} />
      )}
      <BackupsSection />
    </HomeFrame>
  );
}
