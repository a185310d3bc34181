import { useSession, useTexts } from '@guestlist/client/react';
import type { Link } from '@guestlist/domain';
import { linkTexts } from '@guestlist/messages/links';
import { Anchor, Button, Group } from '@mantine/core';
import { useRef, type ReactElement } from 'react';
import { Link as PageLink } from 'wouter';
import { Field } from '../kit/form';
import { Banner } from '../kit/states';
import { toast } from '../kit/toast';

/** False where the browser refuses, or has no clipboard, as on plain HTTP. */
export async function copyLink({ url }: Link): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(url);
    return true;
  } catch {
    return false;
  }
}

/** A link to hand to someone, with a warning if nobody else could open it. */
export function LinkField({ label, link, isMain }: { label: string; link: Link; isMain?: boolean }): ReactElement {
  const t = useTexts(linkTexts);
  const input = useRef<HTMLInputElement>(null);
  async function copy(): Promise<void> {
    input.current?.select();
    toast(t((await copyLink(link)) ? 'copied' : 'copyByHand'));
  }
  return (
    <>
      <Group align="end" gap="xs" w="100%">
        <Field ref={input} label={label} readOnly value={link.url} onFocus={({ target }) => target.select()} />
        <Button variant={isMain ? 'filled' : 'default'} onClick={() => void copy()}>
          {t('copy')}
        </Button>
      </Group>
      {!link.reachable && <Unreachable />}
    </>
  );
}

export function Unreachable(): ReactElement {
  const t = useTexts(linkTexts);
  const { user } = useSession();
  return (
    <Banner tone="caution">
      <span>
        <b>{t('unreachable')}.</b> {t('unreachableFix')}{' '}
        {user?.administrator && (
          <Anchor component={PageLink} href="/server" inherit underline="always">
            {t('toServer')}
          </Anchor>
        )}
      </span>
    </Banner>
  );
}
