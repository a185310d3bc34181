import { useLanguage, useTexts } from '@guestlist/client/react';
import { languages } from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { Button, Ornament, Screen, space, Text, View } from '../kit';
import { remember } from '../shell/connection';
import { BrowserAdvice } from './browser-advice';
import { PrivacyLink } from './privacy-link';

interface Props {
  title?: string;
  detail: string;
  children: ReactNode;
}

/** The frame of the two ways in, set like an invitation. */
export function Welcome({ title, detail, children }: Props): ReactElement {
  const words = useTexts(vocabulary);
  const current = useLanguage();
  return (
    <Screen>
      <View style={{ gap: space.lg, paddingTop: space.xxl, paddingBottom: space.lg }}>
        <Ornament />
        <Text role="heading" aria-level={1} variant="display" centred>
          {title ?? words('product')}
        </Text>
        <Text tone="faded" centred>
          {detail}
        </Text>
      </View>
      <BrowserAdvice />
      {children}
      {languages
        .filter((language) => language !== current)
        .map((language) => (
          <Button
            key={language}
            kind="plain"
            label={words(`language.${language}`)}
            onPress={() => remember({ language })}
          />
        ))}
      <PrivacyLink />
    </Screen>
  );
}
