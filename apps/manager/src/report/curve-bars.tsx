import { useLanguage } from '@guestlist/client/react';
import type { curveBars } from '@guestlist/messages/documents';
import { typeScale } from '@guestlist/theme';
import type { ReactElement } from 'react';
import { Bar, BarChart, XAxis } from 'recharts';

const SMALL = { fill: 'var(--faded)', fontSize: typeScale.label.size };

export function CurveBars({ bars, height }: { bars: ReturnType<typeof curveBars>; height: number }): ReactElement {
  const language = useLanguage();
  return (
    <BarChart responsive width="100%" height={height} data={bars} margin={{ top: 20 }} accessibilityLayer={false}>
      <XAxis dataKey="time" tick={SMALL} tickLine={false} stroke="var(--edge)" minTickGap={12} />
      <Bar
        dataKey="arrivals"
        fill="var(--accent)"
        maxBarSize={56}
        isAnimationActive={false}
        label={{ ...SMALL, position: 'top', formatter: (arrivals) => Number(arrivals).toLocaleString(language) }}
      />
    </BarChart>
  );
}
