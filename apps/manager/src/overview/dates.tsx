import { useLanguage, useTexts } from '@guestlist/client/react';
import { clientClosingTime, occasionsOf, rsvpClosingTime, wallTime, type Setup } from '@guestlist/domain';
import { overviewTexts } from '@guestlist/messages/overview';
import type { ReactElement } from 'react';
import { dateAndTime } from '../events/event-time';
import { Help, Line, Lines } from '../kit/lines';
import { Section } from '../kit/page';

const DAY_MS = 24 * 60 * 60_000;

export function Dates({ setup, now }: { setup: Setup; now: number }): ReactElement {
  const t = useTexts(overviewTexts);
  const language = useLanguage();
  const occasions = occasionsOf(setup);
  const dates: { name: string; at: number; venue?: string }[] = [
    { name: t('rsvpCloses'), at: rsvpClosingTime(setup) },
    { name: t('clientCloses'), at: clientClosingTime(setup) },
    ...occasions.map(({ name, startsAt, venue }) => ({
      name: occasions.length > 1 ? name : t('starts'),
      at: startsAt,
      venue,
    })),
  ].sort((a, b) => a.at - b.at);
  const dayOf = (at: number): number => Date.parse(wallTime(at, setup.timeZone).slice(0, 10)) / DAY_MS;
  const relative = new Intl.RelativeTimeFormat(language, { numeric: 'auto' });
  return (
    <Section title={t('dates')}>
      <Lines>
        {dates.map(({ name, at, venue }, place) => (
          <Line key={place} name={name} details={[dateAndTime(at, setup.timeZone, language), venue]}>
            <Help>{relative.format(dayOf(at) - dayOf(now), 'day')}</Help>
          </Line>
        ))}
      </Lines>
    </Section>
  );
}
