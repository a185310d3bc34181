import { useFromList, useTexts } from '@guestlist/client/react';
import { tableKey } from '@guestlist/domain';
import { drawRoom, LINE_WIDTH, placedRoomOf, roomOf, type DrawingOptions, type Room } from '@guestlist/domain/room';
import { roomTexts } from '@guestlist/messages/room';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Dialog, Section, Text, useColours, View } from '../kit';
import { G, Path, Svg, Text as Words } from './svg';

function RoomMap({ room, ...options }: { room: Room } & Omit<DrawingOptions, 'nameOf'>): ReactElement {
  const t = useTexts(roomTexts);
  const colours = useColours();
  const screen = useWindowDimensions();
  const { bounds, figures } = drawRoom(room, { ...options, nameOf: (kind) => t(`fixture.${kind}`) });
  const height = Math.min((screen.width * bounds.height) / bounds.width, 0.65 * screen.height);
  return (
    <View accessible role="img" aria-label={t('title')} style={{ height }}>
      <Svg width="100%" height="100%" viewBox={`${bounds.left} ${bounds.top} ${bounds.width} ${bounds.height}`}>
        {figures.map(({ id, x, y, turn, shapes, caption }) => (
          <G key={id} transform={`translate(${x} ${y}) rotate(${turn})`} strokeWidth={2 * LINE_WIDTH}>
            {shapes.map(({ path, fill, stroke }, layer) => (
              <Path key={layer} d={path} fill={fill ? colours[fill] : 'none'} stroke={colours[stroke]} />
            ))}
            <G transform={`rotate(${caption.turn})`} fill={colours[caption.tone]}>
              {caption.lines.map((line) => (
                <Words key={line.y} y={line.y} fontSize={caption.size} fontWeight="600" textAnchor="middle">
                  {line.text}
                </Words>
              ))}
            </G>
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** The picture would need a connection, and is too fine for a phone's width. */
function withoutPicture(room: Room): Room {
  return { ...room, fixtures: room.fixtures.filter(({ kind }) => kind !== 'picture') };
}

export function TableOnPlan({ table, onClose }: { table: string; onClose: () => void }): ReactElement {
  const t = useTexts(roomTexts);
  return (
    <Dialog title={t('whereIs', { table })} onClose={onClose}>
      <RoomMap room={withoutPicture(useFromList(placedRoomOf))} sought={new Set([tableKey(table)])} />
    </Dialog>
  );
}

export function RoomFilling(): ReactElement {
  const t = useTexts(roomTexts);
  return (
    <Section title={t('room')}>
      <RoomMap room={withoutPicture(useFromList(roomOf))} showsArrivals />
      <Text variant="small" tone="faded">
        {t('filling')}
      </Text>
    </Section>
  );
}
