import { useTexts } from '@guestlist/client/react';
import { shareTexts } from '@guestlist/messages/share-page';
import { Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { PageHeader, Section } from '../kit/page';
import { StandingLink } from '../links/standing-link';
import { ClientLimits } from './client-limits';
import { ClientRemovals } from './client-removals';

export function SharePage(): ReactElement {
  const t = useTexts(shareTexts);
  const words = { label: t('link'), make: t('make'), disable: t('disable'), disableQuestion: t('disableQuestion') };
  return (
    <>
      <PageHeader title={t('title')} />
      <Section title={t('withClient')} hint={t('intro')}>
        <Stack align="start" maw="44rem">
          <StandingLink kind="client" words={words} isMain />
        </Stack>
      </Section>
      <Section title={t('limits')}>
        <Stack align="start" maw="44rem">
          <ClientLimits />
        </Stack>
      </Section>
      <Section title={t('removed')}>
        <Stack align="start" maw="44rem">
          <ClientRemovals />
        </Stack>
      </Section>
    </>
  );
}
