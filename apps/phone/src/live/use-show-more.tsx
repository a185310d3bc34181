import { useTexts } from '@guestlist/client/react';
import { liveTexts } from '@guestlist/messages/live';
import { useState, type ReactNode } from 'react';
import { Button } from '../kit';

const FIRST_SHOWN = 20;

/** How many of a long list to draw, and the button that draws more. */
export function useShowMore(total: number): { shown: number; more: ReactNode } {
  const t = useTexts(liveTexts);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const label = t('showMore', { count: total - shown });
  return { shown, more: total > shown && <Button kind="plain" label={label} onPress={() => setShown(shown * 3)} /> };
}
