import { OccasionProvider, useClient, useEvent, useOccasions, useTexts } from '@guestlist/client/react';
import { occasionsOf, occasionUnderWay } from '@guestlist/domain';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { resetDoor } from '../guest-list/door-state';
import { toast } from '../kit';
import { remember, usePreferences } from '../shell/connection';
import { HeaderPicker } from './header-picker';
import { useSetup } from './use-open-event';

const LOOK_EVERY_MS = 5000;
const LONGEST_SERVING_MS = 2 * 60_000;
const HOUR_MS = 60 * 60_000;

/** Shows the occasion picked on this phone, or else the one under way, so a phone left open follows the programme. */
export function DoorOccasion({ children }: { children: ReactNode }): ReactElement {
  const { doorClock } = useClient();
  const { eventId } = useEvent();
  const setup = useSetup();
  const picked = usePreferences(({ occasion }) => (occasion?.eventId === eventId ? occasion : undefined));
  const [now, setNow] = useState(() => doorClock.now());
  const hasOccasions = setup.occasions !== undefined;
  const pathname = usePathname();
  // A party opened at the ceremony is checked in there, although the clock moves on to the reception meanwhile.
  const isServing = /\/(?:party\/|walk-in)/.test(pathname);
  useEffect(() => {
    function look(): void {
      const time = doorClock.now();
      setNow((shown) => (isServing && time - shown < LONGEST_SERVING_MS ? shown : time));
    }
    // Not on the way back to the list, where the place card must first be read.
    if (hasOccasions && isServing) look();
    const timer = hasOccasions ? setInterval(look, LOOK_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [doorClock, hasOccasions, isServing]);
  const occasionId = picked && now < picked.until ? picked.id : occasionUnderWay(setup, now);
  const name = occasionsOf(setup).find(({ id }) => id === occasionId)?.name;
  const announcement = useTexts(occasionWords)('nowAt', { name });
  const shownId = useRef(occasionId);
  useEffect(() => {
    if (shownId.current === occasionId) return;
    shownId.current = occasionId;
    resetDoor();
    toast({ text: announcement });
    // The screens start afresh at another occasion, and the tabs would go back to the first.
    router.navigate(pathname);
  }, [announcement, occasionId, pathname]);
  return <OccasionProvider occasionId={occasionId}>{children}</OccasionProvider>;
}

/** In a screen's header: which occasion it shows, and the way to change it. A pick holds until that occasion ends. */
export function OccasionButton(): ReactNode {
  const t = useTexts(occasionWords);
  const { doorClock } = useClient();
  const { eventId } = useEvent();
  const { occasions, shownId } = useOccasions();
  const options = occasions.flatMap((value) => (value.informationOnly ? [] : { value, label: value.name }));
  const shown = occasions.find(({ id }) => id === shownId);
  if (options.length < 2 || !shown) return null;
  return (
    <HeaderPicker
      shown={shown.name}
      title={t('which')}
      label={t('occasion')}
      options={options}
      value={shown}
      onChange={({ id, endsAt }) =>
        remember({ occasion: { eventId, id, until: Math.max(endsAt, doorClock.now() + HOUR_MS) } })
      }
    />
  );
}
