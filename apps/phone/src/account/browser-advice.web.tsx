import { useTexts } from '@guestlist/client/react';
import { phoneAccount } from '@guestlist/messages/phone-account';
import InAppSpy from 'inapp-spy';
import type { ReactNode } from 'react';
import { Banner, Text } from '../kit';

/** A browser inside another app has storage of its own, so work left there is not found in Safari or Chrome. */
export function BrowserAdvice(): ReactNode {
  const t = useTexts(phoneAccount);
  const { isInApp, appName } = InAppSpy();
  if (isInApp) return <Banner text={t('insideApp', { app: appName ?? t('anotherApp') })} />;
  // The iPhone's Code Scanner cannot be told from Safari.
  const mayBeScanner = navigator.userAgent.includes('iPhone') && !matchMedia('(display-mode: standalone)').matches;
  return (
    mayBeScanner && (
      <Text variant="small" tone="faded" centred>
        {t('codeScanner')}
      </Text>
    )
  );
}
