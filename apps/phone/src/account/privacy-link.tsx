import { useTexts } from '@guestlist/client/react';
import { phoneAccount } from '@guestlist/messages/phone-account';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../kit';

const POLICY = process.env.EXPO_PUBLIC_PRIVACY_URL;

/** The stores ask for the publisher's policy inside the app. */
export function PrivacyLink(): ReactNode {
  const t = useTexts(phoneAccount);
  return POLICY ? <Button kind="plain" label={t('privacy')} onPress={() => Linking.openURL(POLICY)} /> : null;
}
