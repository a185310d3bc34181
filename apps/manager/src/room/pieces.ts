import { needsSeat, type EventList, type Language } from '@guestlist/domain';
import {
  extentOf,
  fixtureFigure,
  roomOf,
  tableFigure,
  turned,
  type Figure,
  type Point,
  type RoomTable,
  type Size,
} from '@guestlist/domain/room';
import { translator } from '@guestlist/messages';
import { roomTexts } from '@guestlist/messages/room';
import { seatingTexts } from '@guestlist/messages/seating';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { Node } from '@xyflow/react';
import { freeSeats, sittersAt } from '../seating/seating-plan';
import type { Sought } from '../seating/use-search';
import { circleOf, marksOf, type Marking } from './marking';

export interface Chair extends Point {
  sitter?: { id: string; about: string; colour?: string; marks: string };
}

/** A table or a fixture, as React Flow holds it. Its position is its middle. */
export type Piece = Node<{ figure: Figure; chairs: Chair[]; table?: string; warning?: string }, 'piece'>;

interface Showing {
  language: Language;
  marking: Marking;
  colours: Map<string, string>;
  sought: Sought;
}

function pieceOf(data: Piece['data'], { width, height }: Size): Piece {
  const { id, x, y } = data.figure;
  return { id, type: 'piece', position: { x, y }, width, height, measured: { width, height }, data };
}

export function piecesOf(list: EventList, { language, marking, colours, sought }: Showing): Piece[] {
  const [t, word] = [translator(seatingTexts, language), translator(vocabulary, language)];
  const names = roomTexts[language].fixture;
  const room = roomOf(list);
  const soughtKeys = new Set(sought.tables?.map(({ key }) => key));

  function sittersOf({ usage }: RoomTable): Chair['sitter'][] {
    return sittersAt(list, usage.key).flatMap(({ party, people }) =>
      people.filter(needsSeat).map((person) => {
        const circle = circleOf(list.setup, party, marking.colourBy);
        const name = person.name ?? `${word('unnamedSeat')} (${party.name})`;
        const about = [name, circle, marking.field && person.values[marking.field.id]].filter(Boolean).join(' · ');
        const marks = marksOf(person, marking);
        if (sought.found?.has(party.id)) marks.push('found');
        return { id: person.id, about, colour: colours.get(circle ?? ''), marks: marks.join(' ') };
      }),
    );
  }

  const fixtures = room.fixtures.map((fixture): Piece => {
    const figure = fixtureFigure(fixture, (kind) => names[kind]);
    const piece = pieceOf({ figure, chairs: [] }, extentOf(figure, figure.turn));
    return { ...piece, ariaLabel: fixture.name ?? names[fixture.kind] };
  });
  const tables = room.tables.map((table): Piece => {
    const { key, label, capacity, expected } = table.usage;
    const figure = tableFigure(table, soughtKeys.has(key) ? 'accent' : 'sheet');
    const sitters = sittersOf(table);
    const chairs = table.shape.seats.map((seat, place) => ({ ...turned(seat, figure.turn), sitter: sitters[place] }));
    const over = -(freeSeats(table.usage) ?? 0);
    const warning = over > 0 ? t('over', { count: over }) : undefined;
    const taken =
      capacity === undefined ? word('people', { count: expected }) : t('taken', { taken: expected, capacity });
    const piece = pieceOf(
      { figure, chairs, table: label, warning },
      extentOf(figure, table.spot.long ? figure.turn : 0),
    );
    return { ...piece, ariaLabel: `${word('tableNumber', { table: label })}, ${taken}` };
  });
  return [...fixtures, ...tables];
}
