import { useLanguage, useTexts } from '@guestlist/client/react';
import { curveBars, type Section as WordedSection } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { typeScale } from '@guestlist/theme';
import type { ReactElement } from 'react';
import { Bar, BarChart, XAxis } from 'recharts';
import { Section } from '../kit/page';

const SMALL = { fill: 'var(--faded)', fontSize: typeScale.label.size };

export function CurveChart({ section }: { section: WordedSection }): ReactElement {
  const t = useTexts(liveTexts);
  const language = useLanguage();
  const bars = curveBars(section);
  const spoken = bars.map(({ time, arrivals }) => `${time}: ${arrivals}`).join('; ');
  return (
    <Section title={section.title} hint={section.note ?? (bars.length === 0 && t('nobodyYet'))}>
      {bars.length > 0 && (
        <div role="img" aria-label={spoken}>
          <BarChart responsive width="100%" height={200} data={bars} margin={{ top: 20 }} accessibilityLayer={false}>
            <XAxis dataKey="time" tick={SMALL} tickLine={false} stroke="var(--edge)" minTickGap={12} />
            <Bar
              dataKey="arrivals"
              fill="var(--accent)"
              maxBarSize={56}
              isAnimationActive={false}
              label={{ ...SMALL, position: 'top', formatter: (arrivals) => Number(arrivals).toLocaleString(language) }}
            />
          </BarChart>
        </div>
      )}
    </Section>
  );
}
