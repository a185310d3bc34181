import { EventContext, useEventState, useLanguage } from '@guestlist/client/react';
import { picturePath } from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { wearLook } from '../look/event-look';
import { chooseLanguage } from '../shell/language-choice';
import styles from './sheet.module.css';

interface SheetProps {
  eyebrow?: string;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** Dresses the page as its event, and shows the cover. */
export function EventLook({ withoutCover }: { withoutCover?: boolean }): ReactNode {
  const look = useEventState((state) => state.setup?.look);
  const name = useEventState((state) => state.setup?.name ?? '');
  useLayoutEffect(() => wearLook(name, look), [name, look]);
  return !withoutCover && look?.coverId && <img className="cover" src={picturePath(look.coverId)} alt="" />;
}

/** The page, centred like an invitation. */
export function Sheet({ eyebrow, title, subtitle, children }: SheetProps): ReactElement {
  const other = useLanguage() === 'en' ? 'pt-BR' : 'en';
  const hasEvent = Boolean(useContext(EventContext));
  return (
    <main className={styles.sheet}>
      <title>{title}</title>
      <header className="masthead">
        {hasEvent && <EventLook />}
        <button type="button" lang={other} className={styles.language} onClick={() => chooseLanguage(other)}>
          <span>{vocabulary[other].language[other]}</span>
        </button>
        <div className="titles">
          <div className="ornament" />
          {eyebrow && <p className={styles.eyebrow}>{eyebrow}</p>}
          <h1>{title}</h1>
          {subtitle && <p>{subtitle}</p>}
        </div>
      </header>
      {children}
    </main>
  );
}
