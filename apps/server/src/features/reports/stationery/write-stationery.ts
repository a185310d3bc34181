import { buffer } from 'node:stream/consumers';
import type { EventList, StationeryName } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { joined, Wording } from '@guestlist/messages/documents';
import { printTexts } from '@guestlist/messages/print';
import { paletteOf } from '@guestlist/theme/event-palette';
import type { DocumentOrder } from '../compose-document';
import type { Canvas } from '../pdf/canvas';
import { drawBadges } from './badges';
import { drawFloorPlan } from './floor-plan';
import { drawPlaceCards, drawTableCards } from './folded-cards';
import type { PrintJob } from './print-job';
import { drawSeatingChart } from './seating-chart';

const DRAWERS: Record<StationeryName, (job: PrintJob) => Canvas> = {
  'place-cards': drawPlaceCards,
  'table-cards': drawTableCards,
  'seating-chart': drawSeatingChart,
  'floor-plan': drawFloorPlan,
  badges: drawBadges,
};

/** The paper that guests see, in the event's colour and their language. */
export function writeStationery(
  name: StationeryName,
  list: EventList,
  order: DocumentOrder,
  planPicture?: Uint8Array,
): Promise<Uint8Array> {
  const say = new Wording(list.setup, list.setup.language);
  const title = joined(translator(printTexts, say.language)(`name.${name}`), list.setup.name);
  const { pdf } = DRAWERS[name]({ list, order, say, title, planPicture, colours: paletteOf(list.setup.look?.colour) });
  pdf.end();
  return buffer(pdf);
}
