import { useFromList, useTexts } from '@guestlist/client/react';
import { drawRoom, roomOf } from '@guestlist/domain/room';
import { roomTexts } from '@guestlist/messages/room';
import type { ReactElement } from 'react';
import { Section } from '../kit/page';
import { FigureParts } from '../room/figure';

export function RoomFilling(): ReactElement {
  const t = useTexts(roomTexts);
  const room = useFromList(roomOf);
  const { bounds, figures } = drawRoom(room, { nameOf: (kind) => t(`fixture.${kind}`), showsArrivals: true });
  return (
    <Section title={t('room')} hint={t('filling')}>
      <svg
        role="img"
        aria-label={t('title')}
        viewBox={`${bounds.left} ${bounds.top} ${bounds.width} ${bounds.height}`}
        style={{ width: '100%', maxHeight: '65dvh' }}
      >
        {figures.map((figure) => (
          <g key={figure.id} transform={`translate(${figure.x} ${figure.y})`}>
            <FigureParts figure={figure} />
          </g>
        ))}
      </svg>
    </Section>
  );
}
