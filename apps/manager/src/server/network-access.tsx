import { useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import { readNetwork, setNetwork, testNetwork } from '@guestlist/domain';
import { findingTexts } from '@guestlist/messages/server-findings';
import { serverTexts } from '@guestlist/messages/server-page';
import { Button, Stack, Switch } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { Awaiting, Help } from '../kit/lines';
import { Problem } from '../kit/states';
import styles from './server.module.css';
import { Fixed, Good, Verdict } from './verdict';

/** The laptop may be joining a Wi-Fi while the page is open. */
const LOOK_EVERY_MS = 5000;
const CODE_PIXELS = 176;

export function NetworkAccess({ hasPublicAddress }: { hasPublicAddress: boolean }): ReactElement {
  const t = useTexts(serverTexts);
  const finding = useTexts(findingTexts);
  const query = useEndpoint(readNetwork, {}, { refetchInterval: LOOK_EVERY_MS });
  const change = useEndpointAction(setNetwork);
  const test = useEndpointAction(testNetwork);
  if (!query.data) return <Awaiting query={query} />;
  const { fixed, open, candidates } = query.data;
  const set = (body: { open: boolean; address?: string }): void => change.mutate({ body }, { onSuccess: test.reset });
  return (
    <Stack align="start" maw="44rem">
      <Switch label={t('network.open')} checked={open} disabled={fixed} onChange={() => set({ open: !open })} />
      {fixed && <Fixed />}
      {open && (
        <>
          <Help>{t('network.caution')}</Help>
          {candidates.length === 0 && <Problem message={finding('network_none')} />}
          {candidates.length > 1 && <Help>{t('network.several')}</Help>}
          <ul className={styles.candidates}>
            {candidates.map(({ address, adapter, virtual, url, chosen }) => (
              <Stack component="li" key={address} gap={4} align="start" w={CODE_PIXELS}>
                <QRCodeSVG
                  value={`${url}/app/`}
                  title={t('network.code', { address })}
                  size={CODE_PIXELS}
                  marginSize={4}
                />
                <b className="serif">{new URL(url).host}</b>
                <Help>{virtual ? `${adapter} · ${t('network.virtual')}` : adapter}</Help>
                {!hasPublicAddress && chosen && <Good>{t('network.chosen')}</Good>}
                {!hasPublicAddress && !chosen && (
                  <Button
                    variant="default"
                    size="compact-sm"
                    aria-label={`${t('network.choose')}: ${address}`}
                    onClick={() => set({ open, address })}
                  >
                    {t('network.choose')}
                  </Button>
                )}
              </Stack>
            ))}
          </ul>
          {hasPublicAddress && <Help>{t('network.publicWins')}</Help>}
          <Button variant="default" loading={test.isPending} onClick={() => test.mutate({})}>
            {t('test')}
          </Button>
          <Verdict result={test.data} />
        </>
      )}
      <Problem message={(change.error ?? test.error)?.message} />
    </Stack>
  );
}
