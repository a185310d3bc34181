import { useCaveats, useClient, useDoorDevices, useEvent, useTexts, useWording } from '@guestlist/client/react';
import { finishAtVenue } from '@guestlist/domain';
import { venueTexts } from '@guestlist/messages/venue';
import { Button } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useLocation } from 'wouter';
import { Confirm } from '../kit/confirm';
import { Help } from '../kit/lines';
import { Section } from '../kit/page';
import { Banner } from '../kit/states';
import { toast } from '../kit/toast';
import { LONG_EXCHANGE_MS } from './use-venue';

/** A phone that has only just lost the network is no caveat yet, so its open shift is the only sign of it. */
function StillOnShift(): ReactNode {
  const t = useTexts(venueTexts);
  const working = useDoorDevices().devices.filter(({ state }) => state === 'on_shift');
  if (working.length === 0) return null;
  const names = working.map(({ displayName }) => displayName).join(', ');
  return <Banner tone="caution">{t('here.stillOnShift', { names })}</Banner>;
}

function WorkStillOut(): ReactNode {
  const t = useTexts(venueTexts);
  const say = useWording();
  const caveats = useCaveats().caveats.filter(({ kind }) => kind === 'device' || kind === 'hand_in');
  if (caveats.length === 0) return null;
  return (
    <Banner tone="caution">{[...caveats.map((each) => say.caveat(each)), t('here.finishAnyway')].join(' ')}</Banner>
  );
}

export function Finish(): ReactElement {
  const t = useTexts(venueTexts);
  const client = useClient();
  const { eventId } = useEvent();
  const [, navigate] = useLocation();
  const [isAsking, setAsking] = useState(false);
  async function finish(): Promise<void> {
    await client.call(finishAtVenue, { params: { eventId }, timeoutMs: LONG_EXCHANGE_MS });
    toast(t('here.finished'));
    navigate('/');
  }
  return (
    <Section title={t('here.finish')} hint={t('here.finishHint')}>
      <Button variant="default" onClick={() => setAsking(true)}>
        {t('here.finish')}
      </Button>
      {isAsking && (
        <Confirm title={t('here.finish')} action={t('here.finish')} onConfirm={finish} onClose={() => setAsking(false)}>
          <Help>{t('here.finishQuestion')}</Help>
          <StillOnShift />
          <WorkStillOut />
        </Confirm>
      )}
    </Section>
  );
}
