import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { venueTexts } from '@guestlist/messages/venue';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { dateAndTime } from '../events/event-time';
import { useVenue } from '../venue/use-venue';
import { AccountMenu } from './account-menu';
import { eventPages, sideBar, type PageName } from './event-pages';
import styles from './shell.module.css';
import { SyncStatus } from './sync-status';

/** On a phone the pages are a strip that scrolls. */
function reveal(link: HTMLElement | null): void {
  link?.scrollIntoView({ block: 'nearest', inline: 'center' });
}

export function SideBar({ eventId, current }: { eventId: string; current: PageName }): ReactElement {
  const t = useTexts(shellTexts);
  const language = useLanguage();
  const setup = useEventState((state) => state.setup);
  const venue = useTexts(venueTexts);
  const isOnLaptop = useVenue().data?.onLaptop !== undefined;
  useDocumentTitle(`${t(`page.${current}`)} · ${setup?.name ?? ''}`);

  function linkTo(name: PageName, place: number): ReactElement {
    const { icon: Icon, Page } = eventPages[name];
    return (
      <Link
        key={name}
        ref={name === current ? reveal : undefined}
        href={`/events/${eventId}/${name}`}
        aria-current={name === current ? 'page' : undefined}
        data-under={place > 0 || undefined}
        onPointerEnter={Page.preload}
      >
        <Icon size={place > 0 ? 15 : 17} /> {name === 'venue' && isOnLaptop ? venue('here.title') : t(`page.${name}`)}
      </Link>
    );
  }

  return (
    <nav className={styles.side} aria-label={t('eventPages')}>
      <Link href="/" className={`caps ${styles.back}`}>
        <ChevronLeft size={14} /> {t('events')}
      </Link>
      <header className={styles.masthead}>
        <p className="serif">{setup?.name}</p>
        <small>{setup && dateAndTime(setup.startsAt, setup.timeZone, language)}</small>
      </header>
      <div className={styles.links}>
        {sideBar.map(({ phase, entries }, place) => (
          <div key={place} role="group" aria-label={phase && t(`phase.${phase}`)}>
            {phase && <p className="caps">{t(`phase.${phase}`)}</p>}
            {entries.flatMap((pages) => (pages.includes(current) ? pages : pages.slice(0, 1)).map(linkTo))}
          </div>
        ))}
      </div>
      <footer>
        <SyncStatus />
        <AccountMenu />
      </footer>
    </nav>
  );
}
