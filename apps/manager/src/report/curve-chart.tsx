import { useTexts } from '@guestlist/client/react';
import { curveBars, type Section as WordedSection } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import type { ReactElement } from 'react';
import { lazyPart } from '../kit/lazy-part';
import { Section } from '../kit/page';

const HEIGHT = 200;
/** The chart library is larger than the rest of the page, which need not wait for it. */
const CurveBars = lazyPart(async () => (await import('./curve-bars')).CurveBars);

export function CurveChart({ section }: { section: WordedSection }): ReactElement {
  const t = useTexts(liveTexts);
  const bars = curveBars(section);
  const spoken = bars.map(({ time, arrivals }) => `${time}: ${arrivals}`).join('; ');
  return (
    <Section title={section.title} hint={section.note ?? (bars.length === 0 && t('nobodyYet'))}>
      {bars.length > 0 && (
        <div role="img" aria-label={spoken} style={{ height: HEIGHT }}>
          <CurveBars bars={bars} height={HEIGHT} />
        </div>
      )}
    </Section>
  );
}
