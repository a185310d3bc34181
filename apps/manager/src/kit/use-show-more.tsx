import { useTexts } from '@guestlist/client/react';
import { liveTexts } from '@guestlist/messages/live';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';

const LARGEST_STEP = 1000;

/** How many of a long list to draw, and the button that draws more. */
export function useShowMore(total: number, first: number): { shown: number; more: ReactNode } {
  const t = useTexts(liveTexts);
  const [shown, setShown] = useState(first);
  const more = total > shown && (
    <Button variant="subtle" mt="xs" onClick={() => setShown(shown + Math.min(shown * 2, LARGEST_STEP))}>
      {t('showMore', { count: total - shown })}
    </Button>
  );
  return { shown, more };
}
