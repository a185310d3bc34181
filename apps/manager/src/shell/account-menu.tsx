import { useClient, useLanguage, useSession, useTexts } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Menu, Modal } from '@mantine/core';
import { CircleUser } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link } from 'wouter';
import { SignInForm } from '../entry/sign-in-page';
import { Confirm } from '../kit/confirm';
import { Banner } from '../kit/states';
import { chooseLanguage } from './language-choice';

export function AccountMenu(): ReactElement {
  const t = useTexts(shellTexts);
  const client = useClient();
  const { user } = useSession();
  const otherLanguage = useLanguage() === 'en' ? 'pt-BR' : 'en';
  const [unsent, setUnsent] = useState(0);

  async function signOut(): Promise<void> {
    const count = [...(await client.unsentWork()).values()].reduce((sum, each) => sum + each, 0);
    if (count > 0) setUnsent(count);
    else await client.signOut();
  }

  return (
    <>
      <Menu>
        <Menu.Target>
          <Button
            variant="subtle"
            color="gray"
            size="compact-sm"
            maw="100%"
            px={0}
            leftSection={<CircleUser size={16} />}
          >
            {user?.displayName}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item component={Link} href="/account">
            {t('account')}
          </Menu.Item>
          {user?.administrator && (
            <Menu.Item component={Link} href="/server">
              {t('server')}
            </Menu.Item>
          )}
          <Menu.Item component="a" href="/app/">
            {t('openDoorApp')}
          </Menu.Item>
          <Menu.Item lang={otherLanguage} onClick={() => chooseLanguage(otherLanguage)}>
            {vocabulary.en.language[otherLanguage]}
          </Menu.Item>
          <Menu.Item onClick={() => void signOut()}>{t('signOut')}</Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {unsent > 0 && (
        <Confirm
          title={t('signOut')}
          action={t('signOut')}
          onConfirm={() => client.signOut()}
          onClose={() => setUnsent(0)}
        >
          {t('unsentWork', { count: unsent })}
        </Confirm>
      )}
    </>
  );
}

export function ExpiredBanner(): ReactElement | null {
  const t = useTexts(shellTexts);
  const { expired, user } = useSession();
  const [isOpen, setOpen] = useState(false);
  if (!expired) return null;
  return (
    <Banner tone="caution">
      <span>{t('expired')}</span>
      <Button size="compact-sm" variant="subtle" onClick={() => setOpen(true)}>
        {t('signIn')}
      </Button>
      <Modal opened={isOpen} onClose={() => setOpen(false)} title={t('signIn')}>
        <SignInForm login={user?.login} />
      </Modal>
    </Banner>
  );
}
